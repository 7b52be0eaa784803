import { generateData, SIZES } from '../../dev/sample/generate';
import { addDays } from '../../src/rules/days';
import { checkIn } from '../../src/store/actions/checkIns';
import { keepDraft, saveEntry } from '../../src/store/actions/diary';
import { addGoal } from '../../src/store/actions/goals';
import { eraseEverything, restoreBackup } from '../../src/store/actions/settings';
import { openStore } from '../../src/store/openStore';
import { PATIENCE_SECONDS } from '../../src/store/storage/watchdog';
import { faultOn } from '../fakes/storage';
import { daysFrom, entry, everyKind, goal, TODAY } from '../support/records';
import { createServices, dataOf, dataOnDisk, openTestStore, PLATFORMS } from '../support/store';

const add = (title) => addGoal(goal({ title }));
const titlesOnDisk = async (storage) => (await dataOnDisk(storage)).goals.map(({ title }) => title);
const chineseDiary = (days) =>
  daysFrom('2017-01-01', days).map((day) => entry(day, '日记'.repeat(2500)));

beforeEach(() => jest.useFakeTimers());

describe.each(PLATFORMS)('on %s', (platform) => {
  test('of quick successive actions, only the failed one is lost', async () => {
    const { store, storage } = await openTestStore({ platform, data: {} });
    let writes = 0;
    storage.faultAt = (_, method) => method === 'setItem' && ++writes === 2 && 'fail';
    const results = await Promise.all(['A', 'B', 'C'].map((title) => store.commit(add(title))));
    expect(results.map(({ saved }) => saved)).toEqual([true, false, true]);
    expect(await titlesOnDisk(storage)).toEqual(['A', 'C']);
    expect(dataOf(store)).toEqual(await dataOnDisk(storage));
  });

  test('a write that lands but reports failure keeps its chunks until it is taken back', async () => {
    const { store, storage } = await openTestStore({ platform, data: { goals: [goal()] } });
    let writes = 0;
    storage.faultAt = (_, method) => method === 'setItem' && (writes++ === 0 ? 'failLate' : 'fail');
    await store.commit(add('Doubtful'));
    await store.commit(add('Refused'));
    expect(await titlesOnDisk(storage)).toEqual(['Run 5k', 'Doubtful']);

    storage.faultAt = () => {};
    await store.commit(add('Confirmed'));
    expect(await titlesOnDisk(storage)).toEqual(['Run 5k', 'Confirmed']);
    expect(storage.disk.size).toBe(2);
  });

  test.each(['multiSet', 'setItem'])(
    'a %s that hangs fails in time, and is taken back if it lands later',
    async (method) => {
      const { store, storage } = await openTestStore({ platform, data: { goals: [goal()] } });
      storage.faultAt = faultOn(method, 'hang', 1);
      const stuck = store.commit(add('Stuck'));
      await jest.advanceTimersByTimeAsync(PATIENCE_SECONDS * 1000);
      const refusal = { saved: false, error: { fault: 'storageStalled' } };
      expect(await stuck).toMatchObject(refusal);
      expect(await store.commit(add('Meanwhile'))).toMatchObject(refusal);

      storage.wake();
      await jest.advanceTimersByTimeAsync(0);
      expect(await titlesOnDisk(storage)).toEqual(['Run 5k']);
      await store.commit(add('Afterwards'));
      expect(await titlesOnDisk(storage)).toEqual(['Run 5k', 'Afterwards']);
    },
  );

  test.each(['getAllKeys', 'getItem', 'multiGet'])(
    'a failed %s at launch writes nothing',
    async (method) => {
      const services = await createServices({ platform, data: everyKind() });
      const before = new Map(services.storage.disk);
      services.storage.faultAt = faultOn(method, 'fail');
      await expect(openStore(services)).rejects.toThrow();
      await jest.runAllTimersAsync();
      expect(services.storage.disk).toEqual(before);
    },
  );

  test.each([
    ['ten years of full entries in Chinese', () => chineseDiary(3650)],
    ['one restored entry of 6 MB', () => [entry(TODAY, '😀字'.repeat(900_000))]],
  ])('%s can be read back', async (_, makeDiary) => {
    const { store, ...services } = await openTestStore({ platform });
    const diary = makeDiary();
    await store.commit(restoreBackup(services, { diary }));
    expect(
      JSON.stringify((await dataOnDisk(services.storage)).diary) === JSON.stringify(diary),
    ).toBe(true);
  });

  test('deleting all data leaves no text behind, the draft included', async () => {
    const { store, storage } = await openTestStore({ platform, data: everyKind() });
    await store.commit(keepDraft('draft', entry(TODAY, 'Secret')));
    await store.commit(eraseEverything());
    expect([...storage.disk.keys()]).toEqual(['yearkeep:index']);
  });
});

test('a restore that overflows the database gives its space back', async () => {
  const { store, ...services } = await openTestStore({ data: everyKind(), capacity: 6 * 2 ** 20 });
  const before = new Map(services.storage.disk);
  const { error } = await store.commit(restoreBackup(services, { diary: chineseDiary(500) }));
  expect(error.message).toMatch(/SQLITE_FULL/);
  expect(services.storage.disk).toEqual(before);
});

test('an action keeps the day of its tap while it waits its turn', async () => {
  const { store, clock } = await openTestStore();
  const pending = store.commit(checkIn());
  clock.day = addDays(TODAY, 1);
  await pending;
  expect(dataOf(store).checkIns).toMatchObject([{ date: TODAY }]);
});

test('an entry can never take the day of another', async () => {
  const { store } = await openTestStore({ data: { diary: [entry(TODAY, 'First')] } });
  expect(await store.commit(saveEntry('other', entry(TODAY, 'Second')))).toMatchObject({
    saved: false,
  });
  expect(dataOf(store).diary).toMatchObject([{ body: 'First' }]);
});

test('with extreme data, a check-in writes at most 48,000 characters and chunks stay few', async () => {
  const data = generateData({ ...SIZES.extreme, today: TODAY, seed: 3 });
  const { store, storage, clock } = await openTestStore({ platform: 'ios', data });
  const keysBefore = storage.disk.size;
  for (let day = 1; day <= 330; day += 1) {
    clock.day = addDays(TODAY, 2 * day);
    storage.charactersWritten = 0;
    await store.commit(checkIn());
    expect(storage.charactersWritten).toBeLessThanOrEqual(48_000);
  }
  expect(storage.disk.size - keysBefore).toBeLessThanOrEqual(2);
});
