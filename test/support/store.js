import { storageEntriesOf } from '../../dev/sample/storageEntries';
import { openStore } from '../../src/store/openStore';
import { EMPTY_STATE } from '../../src/store/storage/layout';
import { readStorage } from '../../src/store/storage/reader';
import { createFakeFiles } from '../fakes/files';
import { createFakeStorage } from '../fakes/storage';
import { TODAY } from './records';

export const PLATFORMS = ['ios', 'android'];

/** Services for a store without screens. The clock stands at noon of `clock.day`. */
export async function createServices({ platform = 'android', data, ...limits } = {}) {
  const clock = {
    day: TODAY,
    now: () => `${clock.day}T12:00:00.000Z`,
    wallTime: () => ({ day: clock.day, time: '12:00' }),
  };
  const storage = createFakeStorage(platform, data && (await storageEntriesOf(data)), limits);
  return { clock, storage, files: createFakeFiles() };
}

export async function openTestStore(options) {
  const services = await createServices(options);
  return { ...services, store: await openStore(services) };
}

export const dataOf = (store) =>
  Object.fromEntries(Object.keys(EMPTY_STATE).map((slice) => [slice, store.getState()[slice]]));

/** What the next launch would find. */
export const dataOnDisk = async (storage) =>
  (await readStorage(storage.restarted())).state ?? EMPTY_STATE;
