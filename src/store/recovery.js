import { addToFolder } from './backupFolder';
import { EMPTY_STATE, KEY_PREFIX, partsAmong } from './storage/layout';
import { watchStorage } from './storage/watchdog';
import { createWriter } from './storage/writer';

/**
 * Replaces stored data that could not be opened with `data`, or with nothing. Whatever can still be
 * read goes to a file in the backup folder first; if that fails, nothing changes.
 */
export async function replaceUnreadableData(services, data = {}) {
  const storage = watchStorage(services.storage);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  const values = {};
  for (const key of keys) values[key] = await storage.getItem(key).catch(() => null);
  await addToFolder(services, 'rescued', JSON.stringify({ format: 'yearkeep-rescue', values }));

  const writer = createWriter(storage, { parts: partsAmong(keys) });
  await writer.write({ ...EMPTY_STATE, ...data });
}
