import { createStore, del, entries, get, set } from 'idb-keyval';

const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  });

/** The backup folder on IndexedDB. Importing opens a file chooser, and a copy is a download. */
export function createFiles(profile) {
  const store = createStore(`${profile}-files`, 'values');

  async function blobNamed(name) {
    const blob = await get(name, store);
    if (!blob) throw new Error(`${name} does not exist`);
    return blob;
  }

  return {
    list: async () => (await entries(store)).map(([name, { size }]) => ({ name, size })),
    read: async (name) => (await blobNamed(name)).text(),
    write: (name, text) => set(name, new Blob([text], { type: 'application/json' }), store),
    delete: (name) => del(name, store),

    async rename(name, newName) {
      if (await get(newName, store)) throw new Error(`${newName} already exists`);
      await set(newName, await blobNamed(name), store);
      await del(name, store);
    },

    async pick() {
      const file = await chooseFile();
      return file ? { size: file.size, read: () => file.text() } : null;
    },

    async saveCopy(name) {
      const href = URL.createObjectURL(await blobNamed(name));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
      return true;
    },
  };
}
