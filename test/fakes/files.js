/** The backup folder in memory. While `isFull`, a write stops half way and throws "disk full". */
export function createFakeFiles() {
  const folder = new Map();

  function textOf(name) {
    if (!folder.has(name)) throw new Error(`${name} does not exist`);
    return folder.get(name);
  }

  const files = {
    folder,
    isFull: false,
    /** What the user does in the pickers. */
    fileToPick: null,
    cancelsCopy: false,
    copies: new Map(),

    list: async () => [...folder].map(([name, text]) => ({ name, size: Buffer.byteLength(text) })),
    read: async (name) => textOf(name),
    pick: async () => files.fileToPick,

    async write(name, text) {
      folder.set(name, files.isFull ? text.slice(0, text.length >> 1) : text);
      if (files.isFull) throw new Error('disk full');
    },

    async rename(name, newName) {
      if (folder.has(newName)) throw new Error(`${newName} already exists`);
      folder.set(newName, textOf(name));
      folder.delete(name);
    },

    async delete(name) {
      folder.delete(name);
    },

    async saveCopy(name) {
      if (files.cancelsCopy) return false;
      if (files.isFull) throw new Error('disk full');
      files.copies.set(name, textOf(name));
      return true;
    },
  };
  return files;
}
