import { RESCUE_FORMAT } from '../rules/backupFormat';
import { addToFolder } from './backupFolder';
import { EMPTY_STATE, INDEX_KEY, KEY_PREFIX, partsAmong } from './storage/layout';
import { watchStorage } from './storage/watchdog';
import { createWriter } from './storage/writer';

/**
 * Replaces stored data that could not be opened with `data`, or with nothing. Whatever can still be
 * read goes to a file in the backup folder first; if that fails, nothing changes.
 */
export async function replaceUnreadableData(services, data = {}) {
  const values = {};
  let hasFailed = false;
  // A write that failed or stalled may land all the same.
  async function putIndexBack() {
    if (hasFailed && values[INDEX_KEY])
      await storage.setItem(INDEX_KEY, values[INDEX_KEY]).catch(() => {});
  }
  const storage = watchStorage(services.storage, putIndexBack);

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of keys) values[key] = await storage.getItem(key).catch(() => null);
  await addToFolder(services, 'rescued', JSON.stringify({ format: RESCUE_FORMAT, values }));

  try {
    await createWriter(storage, { parts: partsAmong(keys) }).write({ ...EMPTY_STATE, ...data });
  } catch (error) {
    hasFailed = true;
    await putIndexBack();
    throw error;
  }
}
