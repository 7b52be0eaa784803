// What the app relies on from a service, whichever adapter, stand-in or fake provides it.

export function filesContract(getFiles) {
  test('a written file is listed with its size in bytes, and reads back', async () => {
    const files = getFiles();
    expect(await files.list()).toEqual([]);
    await files.write('a.json', 'a longer text that is replaced');
    await files.write('a.json', 'é🎉');
    expect(await files.list()).toEqual([{ name: 'a.json', size: 6 }]);
    expect(await files.read('a.json')).toBe('é🎉');
  });

  test('a renamed file has only its new name', async () => {
    const files = getFiles();
    await files.write('a.tmp', 'text');
    await files.rename('a.tmp', 'a.json');
    expect(await files.read('a.json')).toBe('text');
    await expect(files.read('a.tmp')).rejects.toThrow();
  });

  test('deleting works whether or not the file exists', async () => {
    const files = getFiles();
    await files.write('a.json', 'text');
    await files.delete('a.json');
    await files.delete('a.json');
    expect(await files.list()).toEqual([]);
  });
}

export function storageContract(getStorage) {
  test('values are set, replaced, read in order and removed', async () => {
    const storage = getStorage();
    expect(await storage.getItem('a')).toBeNull();
    await storage.multiSet([
      ['a', '1'],
      ['b', '二'],
    ]);
    await storage.setItem('a', '3');
    expect(await storage.multiGet(['b', 'missing', 'a'])).toEqual([
      ['b', '二'],
      ['missing', null],
      ['a', '3'],
    ]);
    await storage.multiRemove(['b', 'missing']);
    expect(await storage.getAllKeys()).toEqual(['a']);
  });
}

export function noMailAppContract(getMail) {
  test('without a mail app it says so, and refuses a draft', async () => {
    const mail = getMail();
    expect(await mail.isAvailable()).toBe(false);
    await expect(mail.compose({ to: 'a@b.example', subject: '', body: '' })).rejects.toThrow();
  });
}
