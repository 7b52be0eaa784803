import { EMPTY_STATE } from '../../src/store/storage/layout';
import { createWriter } from '../../src/store/storage/writer';

/** The `[key, value]` pairs that the app would store for `data`. */
export async function storageEntriesOf(data) {
  const entries = [];
  const recorder = {
    multiSet: async (pairs) => entries.push(...pairs),
    setItem: async (key, value) => entries.push([key, value]),
  };
  await createWriter(recorder, { parts: [] }).write({ ...EMPTY_STATE, ...data });
  return entries;
}
