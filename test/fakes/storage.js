const MB = 1024 * 1024;
const ANDROID_READ_LIMIT = 2 * MB;
const IOS_INLINE_LIMIT = 1024;
const never = () => new Promise(() => {});

/**
 * AsyncStorage as the 'ios' or 'android' library behaves. `faultAt(callNumber, method)` may return:
 * - 'fail': rejects. iOS has by then stored half of a multiSet, and caches the value it failed on.
 * - 'failLate': takes effect, then rejects.
 * - 'hang': takes effect and answers only on `wake()`.
 * - 'kill': the app dies during the call. 'killLate': it dies just after.
 */
export function createFakeStorage(platform, entries = [], { capacity = 512 * MB } = {}) {
  const disk = new Map(entries);
  const iosCache = new Map();
  const sleepers = [];

  function read(key) {
    const value = iosCache.get(key) ?? disk.get(key) ?? null;
    if (platform === 'android' && value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function write(pairs) {
    if (platform === 'android') {
      const values = [...new Map([...disk, ...pairs]).values()];
      const size = values.reduce((sum, value) => sum + Buffer.byteLength(value), 0);
      if (size > capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    for (const [key, value] of pairs) {
      disk.set(key, value.toWellFormed()); // Half an emoji does not survive UTF-8.
      iosCache.delete(key);
      storage.charactersWritten += value.length;
    }
  }

  const firstHalf = (items) => (platform === 'ios' ? items.slice(0, items.length >> 1) : []);

  function writeInPart(pairs) {
    if (platform !== 'ios') return;
    write(firstHalf(pairs));
    const [key, value] = pairs[pairs.length >> 1];
    if (!(disk.get(key)?.length > IOS_INLINE_LIMIT)) return;
    if (value.length > IOS_INLINE_LIMIT) iosCache.set(key, value);
    else disk.delete(key);
  }

  const remove = (keys) => keys.forEach((key) => disk.delete(key));

  async function call(method, whole, inPart = () => {}) {
    if (storage.isKilled) return never();
    const fault = storage.faultAt(storage.calls++, method);
    if (!fault) return whole();
    if (fault === 'hang') return new Promise((resolve) => sleepers.push(() => resolve(whole())));
    (fault.endsWith('Late') ? whole : inPart)();
    if (fault.startsWith('fail')) throw new Error('disk full');
    storage.isKilled = true;
    return never();
  }

  const storage = {
    disk,
    calls: 0,
    charactersWritten: 0,
    isKilled: false,
    faultAt: () => undefined,
    wake: () => sleepers.splice(0).forEach((wake) => wake()),
    /** The same disk, as the next launch finds it. */
    restarted: () => createFakeStorage(platform, disk, { capacity }),

    getAllKeys: () => call('getAllKeys', () => [...disk.keys()]),
    getItem: (key) => call('getItem', () => read(key)),
    multiGet: (keys) => call('multiGet', () => keys.map((key) => [key, read(key)])),
    setItem: (...pair) =>
      call(
        'setItem',
        () => write([pair]),
        () => writeInPart([pair]),
      ),
    multiSet: (pairs) =>
      call(
        'multiSet',
        () => write(pairs),
        () => writeInPart(pairs),
      ),
    multiRemove: (keys) =>
      call(
        'multiRemove',
        () => remove(keys),
        () => remove(firstHalf(keys)),
      ),
  };
  return storage;
}

/** A `faultAt` that gives `fault` for the next `times` calls of `method`. */
export const faultOn =
  (method, fault, times = Infinity) =>
  (_, called) =>
    called === method && times-- > 0 ? fault : undefined;
