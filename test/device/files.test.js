import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../../src/device/files';

const failure = (code) => Object.assign(new Error(code), { code });

function userPicksFolder(name) {
  const folder = new Directory(Paths.cache, name);
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  return folder;
}

beforeEach(() => files.write('backup.json', '{"words":"é🎉"}'));

test('a copy has the same name and text', async () => {
  const folder = userPicksFolder('once');
  expect(await files.saveCopy('backup.json')).toBe(true);
  expect(await new File(folder, 'backup.json').text()).toBe('{"words":"é🎉"}');
});

// Android's own document provider does this.
if (Platform.OS === 'ios') {
  test('a second copy gets a name of its own', async () => {
    const folder = userPicksFolder('twice');
    await files.saveCopy('backup.json');
    await files.saveCopy('backup.json');
    expect(folder.list().map(({ name }) => name)).toEqual(['backup.json', 'backup-2.json']);
  });
}

test('a copy that fails leaves no partial file', async () => {
  const folder = userPicksFolder('full');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw failure('ENOSPC');
  });
  await expect(files.saveCopy('backup.json')).rejects.toThrow('ENOSPC');
  expect(folder.list()).toEqual([]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s is a cancel, not a failure',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(failure(code));
    expect(await files.saveCopy('backup.json')).toBe(false);
  },
);

test('any other error of the folder picker is reported', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(failure('ERR_PICKING_IN_PROGRESS'));
  await expect(files.saveCopy('backup.json')).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
});

test('a picked file gives its size before it is read, and a cancel gives null', async () => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({
      canceled: false,
      result: new File(Paths.document, 'backups/backup.json'),
    })
    .mockResolvedValueOnce({ canceled: true, result: null });
  const picked = await files.pick();
  expect(picked.size).toBe(18);
  expect(await picked.read()).toBe('{"words":"é🎉"}');
  expect(await files.pick()).toBeNull();
});
