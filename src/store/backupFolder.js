import { decodeBackup, encodeBackup, LARGEST_BACKUP_BYTES } from '../rules/backupFormat';
import { fault } from '../rules/fault';
import { BACKUP_PREFIX, byStampNewestFirst, freeName, stampedName } from '../rules/fileNames';

const UNFINISHED = 'unfinished.tmp';

/** Deletes what a write that broke off left. If that fails, the next launch tries again. */
export const deleteUnfinished = (files) => files.delete(UNFINISHED).catch(() => {});

/** The files of the backup folder, newest first, as `{ name, size, read }`. */
export async function listBackups(files) {
  return (await files.list())
    .filter(({ name }) => name !== UNFINISHED)
    .sort(byStampNewestFirst)
    .map((file) => ({ ...file, read: () => files.read(file.name) }));
}

/** Adds a file named for this minute. It appears whole or not at all, and replaces nothing. */
export async function addToFolder({ files, clock }, prefix, text) {
  const taken = (await files.list()).map(({ name }) => name);
  const name = freeName(stampedName(prefix, clock.wallTime()), taken);
  try {
    await files.write(UNFINISHED, text);
    await files.rename(UNFINISHED, name);
  } catch (error) {
    await deleteUnfinished(files);
    throw error;
  }
  return (await files.list()).find((file) => file.name === name);
}

export function writeBackup(services, state, now) {
  const data = { ...state, settings: { ...state.settings, lastBackupAt: now } };
  return addToFolder(services, BACKUP_PREFIX, encodeBackup(data, now));
}

/** Reads and checks a listed or picked file. */
export async function readBackup({ size, read }) {
  if (size > LARGEST_BACKUP_BYTES) throw fault('tooLarge', { size, limit: LARGEST_BACKUP_BYTES });
  return decodeBackup(await read(), size);
}
