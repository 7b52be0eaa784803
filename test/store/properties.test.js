import * as fc from 'fast-check';
import { decodeBackup, encodeBackup } from '../../src/rules/backupFormat';
import { addDays } from '../../src/rules/days';
import { byDateNewestFirst, byPosition, byTargetDate } from '../../src/rules/order';
import { currentStreak, longestStreak } from '../../src/rules/streaks';
import { checkIn, saveNote, undoCheckIn } from '../../src/store/actions/checkIns';
import { removeEntry, saveEntry } from '../../src/store/actions/diary';
import * as goalActions from '../../src/store/actions/goals';
import { chooseWeekStart, createBackup } from '../../src/store/actions/settings';
import {
  addSteps,
  markStep,
  moveStep,
  removeSteps,
  reviseStep,
} from '../../src/store/actions/steps';
import { selectRuns } from '../../src/store/checkIns';
import { selectDiaryNewestFirst } from '../../src/store/diary';
import { selectActiveGoals } from '../../src/store/goals';
import { openStore } from '../../src/store/openStore';
import { selectSteps } from '../../src/store/subGoals';
import { entry, goal, NOW, steps } from '../support/records';
import { dataOf, dataOnDisk, openTestStore, PLATFORMS } from '../support/store';

const { addGoal, reviseGoal, ...actionsOnGoalId } = goalActions;

// Each gives the action to commit, if any. Records may be gone by then, as on a stale screen.
const MOVES = [
  () => checkIn(),
  ({ day }) => undoCheckIn(day),
  ({ world }) => undoCheckIn(world.clock.day),
  ({ day, text }) => saveNote(day, text),
  ({ day, text }) => addGoal(goal({ title: text, targetDate: day })),
  ({ text }) => addGoal(goal({ description: text })),
  ({ goalId, day }) => reviseGoal(goalId, { targetDate: day }),
  ...Object.values(actionsOnGoalId).map(
    (action) =>
      ({ goalId }) =>
        action(goalId),
  ),
  ({ goalId, text, day }) => addSteps(goalId, [{ title: text, targetDate: day }, ...steps(2)]),
  ({ step }) => markStep(step, !step.done),
  ({ step }) => markStep(step, true),
  ({ step, text, day }) => reviseStep(step, { title: text, targetDate: day }),
  ({ step, data }) => moveStep(step, data.subGoals[0] ?? step),
  ({ step }) => removeSteps([step]),
  ({ number, day, text, goalId }) =>
    saveEntry(`entry${number % 4}`, entry(day, text, { linkedGoalIds: [goalId] })),
  ({ number }) => removeEntry(`entry${number % 4}`),
  ({ number }) => chooseWeekStart(number % 2 ? 'sun' : 'mon'),
  ({ world }) => createBackup(world),
  function moveClock({ world, day }) {
    world.clock.day = day;
  },
  async function keepItUp({ world, number }) {
    for (let days = number % 12; days > 0; days -= 1) {
      world.clock.day = addDays(world.clock.day, 1);
      await world.store.commit(checkIn());
    }
  },
  async function restart({ world }) {
    world.storage = world.storage.restarted();
    world.store = await openStore(world);
  },
];

const dayBefore = (day) => new Date(Date.parse(day) - 86_400_000).toISOString().slice(0, 10);
const countBack = (days, day) => (days.includes(day) ? 1 + countBack(days, dayBefore(day)) : 0);
const values = (records, field) => records.map((record) => record[field]).sort();

function checkRecords({ goals, subGoals, checkIns, diary, achievements }) {
  for (const list of [checkIns, diary])
    expect(new Set(values(list, 'date')).size).toBe(list.length);
  const referred = [...values(subGoals, 'goalId'), ...values(diary, 'linkedGoalIds').flat()];
  expect(values(goals, 'id')).toEqual(expect.arrayContaining(referred));

  const won = (kind) => achievements.filter((achievement) => achievement.kind === kind);
  expect(values(won('goal_completed'), 'refId')).toEqual(
    values(
      goals.filter(({ completedAt }) => completedAt),
      'id',
    ),
  );
  expect(values(won('subgoal_completed'), 'refId')).toEqual(
    values(
      subGoals.filter(({ done }) => done),
      'id',
    ),
  );
  const sevenths = values(won('streak_7'), 'date');
  expect(new Set(sevenths).size).toBe(sevenths.length);
  expect(values(checkIns, 'date')).toEqual(expect.arrayContaining(sevenths));
}

function checkSelectors(state, today) {
  const days = values(state.checkIns, 'date');
  expect(currentStreak(selectRuns(state), today)).toBe(
    countBack(days, today) || countBack(days, dayBefore(today)),
  );
  expect(longestStreak(selectRuns(state))).toBe(
    Math.max(0, ...days.map((day) => countBack(days, day))),
  );
  expect(selectActiveGoals(state)).toEqual(
    state.goals.filter(({ status }) => status === 'active').sort(byTargetDate),
  );
  expect(selectDiaryNewestFirst(state)).toEqual([...state.diary].sort(byDateNewestFirst));
  for (const { id } of state.goals) {
    expect(selectSteps(state, id)).toEqual(
      state.subGoals.filter(({ goalId }) => goalId === id).sort(byPosition),
    );
  }
}

async function playAndCheck(platform, moves) {
  const world = await openTestStore({ platform });
  for (const [move, number, text] of moves) {
    const data = dataOf(world.store);
    const action = await move({
      world,
      data,
      number,
      text,
      day: addDays(world.clock.day, (number % 7) - 3),
      goalId: data.goals[number % data.goals.length]?.id ?? 'gone',
      step: data.subGoals[number % data.subGoals.length] ?? steps(1)[0],
    });
    const { error } = action ? await world.store.commit(action) : {};
    if (error) expect(error.fault).toBe('dateTaken');

    const { drafts, ...shown } = dataOf(world.store);
    checkRecords(shown);
    checkSelectors(world.store.getState(), world.clock.day);
    expect(await dataOnDisk(world.storage)).toEqual({ drafts, ...shown });
    const file = Buffer.from(encodeBackup(shown, NOW));
    expect(decodeBackup(file.toString(), file.length).data).toEqual(shown);
  }
}

test('any run of actions, restarts and clock moves keeps the invariants and survives a backup', async () => {
  const awkward = fc.constantFrom(
    '\ufffd',
    '\ud83c',
    '\0',
    '\\\ufffd',
    '"],[',
    '__proto__',
    '\u2028',
  );
  const move = fc.tuple(
    fc.constantFrom(...MOVES),
    fc.nat(1000),
    fc.oneof(fc.string({ unit: 'binary' }), awkward),
  );
  const moves = fc.array(fc.noBias(move), { minLength: 40, maxLength: 80 });
  await fc.assert(fc.asyncProperty(fc.constantFrom(...PLATFORMS), moves, playAndCheck), {
    seed: 2027,
    numRuns: 50,
  });
});
