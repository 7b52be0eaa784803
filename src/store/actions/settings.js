import { hasRecords } from '../../rules/records';
import { deleteUnfinished, writeBackup } from '../backupFolder';
import { dataReplaced, recordsChanged } from '../changes';

export const chooseWeekStart = (weekStart) => () => recordsChanged({ settings: { weekStart } });

// Files are written inside the commit queue: one at a time, and holding exactly what is stored.

export const clearUnfinishedBackup =
  ({ files }) =>
  async () => {
    await deleteUnfinished(files);
  };

/** Outcome: the new `file`, as `{ name, size }`. */
export const createBackup =
  (services) =>
  async (state, { now }) => {
    const file = await writeBackup(services, state, now);
    return recordsChanged({ settings: { lastBackupAt: now } }, { file });
  };

/** Outcome: the `safetyCopy` of what was replaced, if there was anything. */
export const restoreBackup =
  (services, data) =>
  async (state, { now }) => {
    const safetyCopy = hasRecords(state) ? await writeBackup(services, state, now) : undefined;
    return dataReplaced(data, { safetyCopy });
  };

export const eraseEverything = () => () => dataReplaced({});
