import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The part of AsyncStorage that the app uses, on IndexedDB, because localStorage stops at 5 MB. */
export function createStorage(profile) {
  const store = createStore(`${profile}-storage`, 'values');
  return {
    getAllKeys: () => keys(store),
    getItem: async (key) => (await get(key, store)) ?? null,
    multiGet: async (wanted) =>
      (await getMany(wanted, store)).map((value, index) => [wanted[index], value ?? null]),
    setItem: (key, value) => set(key, value, store),
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (unwanted) => delMany(unwanted, store),
  };
}
