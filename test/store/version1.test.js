import { readFileSync } from 'node:fs';
import { decodeBackup } from '../../src/rules/backupFormat';
import { checkIn } from '../../src/store/actions/checkIns';
import { openStore } from '../../src/store/openStore';
import { createFakeStorage } from '../fakes/storage';
import { createServices, dataOf, dataOnDisk } from '../support/store';

// The fixtures are what version 1 wrote. Never regenerate them: migrate the code that reads them.
const fixture = (name) => readFileSync(`${__dirname}/../fixtures/version1/${name}.json`, 'utf8');
const { goals, subGoals, checkIns, diary, achievements } = JSON.parse(fixture('backup'));
const RECORDS = {
  goals,
  subGoals,
  checkIns,
  diary,
  achievements,
  settings: { weekStart: 'sun', lastBackupAt: '2027-07-15T12:00:00.000Z' },
};

test('the fixtures hold every kind of record', () => {
  expect(new Set(goals.map(({ status }) => status)).size).toBe(3);
  expect(new Set(achievements.map(({ kind }) => kind)).size).toBe(5);
  expect([subGoals, checkIns, diary].map(({ length }) => length)).toEqual([3, 101, 8]);
});

test('a version 1 backup restores whole', () => {
  expect(decodeBackup(fixture('backup')).data).toMatchObject(RECORDS);
});

test('version 1 storage opens whole, and can be written to', async () => {
  const storage = createFakeStorage('android', Object.entries(JSON.parse(fixture('storage'))));
  const store = await openStore({ ...(await createServices()), storage });
  expect(dataOf(store)).toMatchObject({ ...RECORDS, drafts: [{ body: 'Not saved yet' }] });
  await store.commit(checkIn());
  expect((await dataOnDisk(storage)).checkIns).toHaveLength(102);
});
