import { decodeBackup, encodeBackup } from '../../src/rules/backupFormat';
import { describeError } from '../../src/strings/problems';
import { damagedBackups } from '../support/mutations';

const COUNT = Number(process.env.FUZZ_FILES ?? 3000);

function outcomeOf(text) {
  try {
    return decodeBackup(text);
  } catch (error) {
    return { error };
  }
}

test(`each of ${COUNT} damaged backups is refused with its cause, or restores to valid data`, () => {
  let refused = 0;
  for (const text of damagedBackups(COUNT, 11)) {
    const { error, data, exportedAt } = outcomeOf(text);
    if (error) {
      refused += 1;
      expect(error.fault).toBeDefined();
      expect(describeError(error)).not.toMatch(/undefined|NaN|Invalid|object/);
    } else {
      expect(decodeBackup(encodeBackup(data, exportedAt)).data).toEqual(data);
    }
  }
  expect({}.polluted).toBeUndefined();
  expect(refused).toBeGreaterThan(COUNT * 0.5);
  expect(refused).toBeLessThan(COUNT * 0.95);
  if (process.env.FUZZ_FILES) console.log(`${refused} refused, ${COUNT - refused} restored`);
});
