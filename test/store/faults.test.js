import { generateData } from '../../dev/sample/generate';
import { addDays } from '../../src/rules/days';
import { splitSteps } from '../../src/rules/split';
import { checkIn, saveNote, undoCheckIn } from '../../src/store/actions/checkIns';
import { keepDraft, removeEntry, saveEntry } from '../../src/store/actions/diary';
import {
  addGoal,
  markGoalArchived,
  markGoalComplete,
  removeGoal,
} from '../../src/store/actions/goals';
import {
  chooseWeekStart,
  createBackup,
  eraseEverything,
  restoreBackup,
} from '../../src/store/actions/settings';
import { addSteps, markStep, moveStep, removeSteps } from '../../src/store/actions/steps';
import { openStore } from '../../src/store/openStore';
import { EMPTY_STATE } from '../../src/store/storage/layout';
import { entry, goal, TODAY } from '../support/records';
import { createServices, dataOf, dataOnDisk, PLATFORMS } from '../support/store';

const BACKUP = generateData({
  goals: 3,
  steps: 12,
  days: 10,
  entryLength: 4000,
  today: TODAY,
  seed: 1,
});

/** An action chosen from the state at its turn. */
const given = (choose) => (state, moment) => choose(state, moment.today)(state, moment);

const aDayOfUse = (services) => [
  checkIn(),
  given((_, today) => undoCheckIn(today)),
  checkIn(),
  given((_, today) => saveNote(today, 'A note')),
  addGoal(goal({ targetDate: '2027-12-31' })),
  given(({ goals }, today) =>
    addSteps(goals.at(-1).id, splitSteps({ goal: goals.at(-1), name: 'Run', count: 4, today })),
  ),
  given(({ subGoals }) => markStep(subGoals.at(-1), true)),
  given(({ subGoals }) => moveStep(subGoals.at(-1), subGoals.at(-2))),
  given(({ subGoals }) => removeSteps([subGoals.at(-2)])),
  given((_, today) => keepDraft(today, entry(today, 'A draft'))),
  given(({ goals }, today) =>
    saveEntry(today, entry(today, '字'.repeat(1500), { linkedGoalIds: [goals[0].id] })),
  ),
  given(({ goals }) => markGoalComplete(goals.at(-1).id)),
  given(({ goals }) => markGoalArchived(goals.at(-1).id)),
  createBackup(services),
];

const aWeekOfUse = (services) =>
  [
    chooseWeekStart('sun'),
    given(({ goals }) => removeGoal(goals[0].id)),
    given(({ diary }) => removeEntry(diary[0].id)),
    eraseEverything(),
    restoreBackup(services, BACKUP),
    eraseEverything(),
    chooseWeekStart('sun'),
    restoreBackup(services, BACKUP),
  ].flatMap((last, day) =>
    [...aDayOfUse(services), last].map((action) => ({ action, day: addDays(TODAY, day) })),
  );

/** Plays the week until it ends, an action fails or the app is killed. Gives each confirmed state. */
async function play(platform, faultAt) {
  const services = await createServices({ platform });
  services.storage.faultAt = faultAt;
  const run = { services, confirmed: [EMPTY_STATE] };
  let ids = 0;

  async function live() {
    run.store = await openStore(services).catch(() => null);
    for (const { action, day } of run.store ? aWeekOfUse(services) : []) {
      services.clock.day = day;
      const { saved } = await run.store.commit((state, moment) =>
        action(state, { ...moment, newId: () => `id${ids++}` }),
      );
      if (!saved) return;
      run.confirmed.push(dataOf(run.store));
    }
  }

  live(); // A killed app never returns, so wait for it to run out of work instead.
  await new Promise(setImmediate);
  return run;
}

const text = (data) => JSON.stringify(data);

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each(['fail', 'failLate', 'kill', 'killLate'])(
    '"%s" at any storage call loses nothing that was confirmed',
    async (fault) => {
      const faultless = await play(platform, () => {});
      const states = faultless.confirmed.map(text);
      expect(states).toHaveLength(121);
      expect(faultless.services.storage.calls).toBeGreaterThan(300);

      for (let point = 0; point < faultless.services.storage.calls; point += 1) {
        const { services, store, confirmed } = await play(
          platform,
          (call) => call === point && fault,
        );
        const [before, after] = states.slice(confirmed.length - 1);
        const wasKilled = services.storage.isKilled;
        if (store && !wasKilled) expect(text(dataOf(store))).toBe(before);

        const storage = services.storage.restarted();
        const reopened = await openStore({ ...services, storage });
        expect(wasKilled ? [before, after] : [before]).toContain(text(dataOf(reopened)));

        expect((await reopened.commit(addGoal(goal()))).saved).toBe(true);
        expect(text(await dataOnDisk(storage))).toBe(text(dataOf(reopened)));
        jest.clearAllTimers();
      }
    },
  );
});
