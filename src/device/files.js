import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { freeName } from '../rules/fileNames';

// Android's and iOS's codes for a folder picker that the user closed.
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function backupFolder() {
  const folder = new Directory(Paths.document, 'backups');
  folder.create({ idempotent: true });
  return folder;
}

const fileNamed = (name) => new File(backupFolder(), name);

async function pickFolder() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLED.includes(error.code)) return null;
    throw error;
  }
}

/** The app's backup folder, and the two ways in and out of it. */
export const files = {
  list: async () =>
    backupFolder()
      .list()
      .filter((item) => item instanceof File)
      .map(({ name, size }) => ({ name, size })),

  read: async (name) => fileNamed(name).text(),
  write: async (name, text) => fileNamed(name).write(text),
  rename: async (name, newName) => fileNamed(name).rename(newName),

  async delete(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },

  /** A file of the user's choice as `{ size, read }`, or null. Mail apps retype JSON, so any type goes. */
  async pick() {
    const { canceled, result: file } = await File.pickFileAsync({});
    return canceled ? null : { size: file.size, read: () => file.text() };
  },

  /** Copies a backup to a folder of the user's choice. Resolves to false if they cancel. */
  async saveCopy(name) {
    const folder = await pickFolder();
    if (!folder) return false;
    const bytes = await fileNamed(name).bytes();
    // iOS refuses a name that is taken. Android numbers it, and is slow to list a folder.
    const taken = Platform.OS === 'ios' ? folder.list().map((item) => item.name) : [];
    const copy = folder.createFile(freeName(name, taken), 'application/json');
    try {
      copy.write(bytes);
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    }
    return true;
  },
};
