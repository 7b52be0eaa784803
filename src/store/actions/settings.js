import { hasRecords } from '../../rules/records';
import { writeBackup } from '../backupFolder';
import { dataReplaced, recordsChanged } from '../changes';

export const chooseWeekStart = (weekStart) => () => recordsChanged({ settings: { weekStart } });

// The two below write their file inside the commit queue, so it holds exactly what is stored.

/** Outcome: the new `file`, as `{ name, size }`. */
export const createBackup =
  (services) =>
  async (state, { now }) => {
    const file = await writeBackup(services, state, now);
    return recordsChanged({ settings: { lastBackupAt: now } }, { file });
  };

export const restoreBackup =
  (services, data) =>
  async (state, { now }) => {
    if (hasRecords(state)) await writeBackup(services, state, now);
    return dataReplaced(data);
  };

export const eraseEverything = () => () => dataReplaced({});
