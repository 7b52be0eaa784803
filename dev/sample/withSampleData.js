import { generateData, SIZES } from './generate';
import { storageEntriesOf } from './storageEntries';

/** The same storage, filled with a year of sample data before its first use if it is empty. */
export function withSampleData(storage, clock) {
  const filled = storage.getAllKeys().then(async (keys) => {
    if (keys.length > 0) return;
    const data = generateData({ ...SIZES.year, today: clock.wallTime().day, seed: 1 });
    await storage.multiSet(await storageEntriesOf(data));
  });
  return Object.fromEntries(
    Object.entries(storage).map(([name, method]) => [
      name,
      (...args) => filled.then(() => method(...args)),
    ]),
  );
}
