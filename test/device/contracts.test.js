import 'fake-indexeddb/auto';
import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFiles } from '../../dev/standIns/files';
import { mail as browserMail } from '../../dev/standIns/mail';
import { createStorage } from '../../dev/standIns/storage';
import { files } from '../../src/device/files';
import { mail } from '../../src/device/mail';
import { createFakeFiles } from '../fakes/files';
import { createFakeMail } from '../fakes/mail';
import { createFakeStorage } from '../fakes/storage';
import { filesContract, noMailAppContract, storageContract } from '../support/contracts';

jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: async () => false,
  composeAsync: () => Promise.reject(new Error('Mail services are not available')),
}));

// Expo's version, which the fake IndexedDB would use, empties a Blob. Stored values never change.
global.structuredClone = (value) => value;

const ownProfile = () => expect.getState().currentTestName;

describe('the phone’s adapters, over the libraries’ mocks', () => {
  filesContract(() => {
    const folder = new Directory(Paths.document, 'backups');
    if (folder.exists) folder.delete();
    return files;
  });
  storageContract(() => AsyncStorage);
  noMailAppContract(() => mail);
});

describe('the browser’s stand-ins', () => {
  filesContract(() => createFiles(ownProfile()));
  storageContract(() => createStorage(ownProfile()));
  noMailAppContract(() => browserMail);
});

describe('the fakes', () => {
  filesContract(createFakeFiles);
  storageContract(() => createFakeStorage(Platform.OS));
  noMailAppContract(() => Object.assign(createFakeMail(), { available: false }));
});
