import { encodeBackup } from '../../src/rules/backupFormat';
import { addDays } from '../../src/rules/days';
import { EMPTY_STATE } from '../../src/store/storage/layout';

/** The clock of every test that does not set its own: a Thursday. */
export const NOW = '2027-07-15T12:00:00.000Z';
export const TODAY = '2027-07-15';
const NEW_YEAR = '2027-01-01T09:00:00.000Z';

export const goal = (fields) => ({
  id: fields?.title ?? 'Run 5k',
  title: 'Run 5k',
  description: '',
  category: 'Health',
  year: 2027,
  targetDate: null,
  status: 'active',
  completedAt: null,
  createdAt: NEW_YEAR,
  updatedAt: NEW_YEAR,
  ...fields,
});

/** "Step 1" … of a goal. `vary(index)` overrides fields. */
export const steps = (count, vary = () => ({}), goalId = 'Run 5k') =>
  Array.from({ length: count }, (_, position) => ({
    id: `${goalId}/${position + 1}`,
    goalId,
    title: `Step ${position + 1}`,
    targetDate: null,
    done: false,
    doneAt: null,
    position,
    createdAt: NEW_YEAR,
    ...vary(position),
  }));

export const firstDone =
  (count, day = '2027-03-01') =>
  (index) =>
    index < count && { done: true, doneAt: `${day}T09:00:00.000Z` };

export const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const checkInsFrom = (first, count, fields) =>
  daysFrom(first, count).map((date) => ({
    id: date,
    date,
    note: null,
    createdAt: NEW_YEAR,
    ...fields,
  }));

export const entry = (date, body, fields) => ({
  id: date,
  date,
  mood: null,
  body,
  linkedGoalIds: [],
  createdAt: NEW_YEAR,
  updatedAt: NEW_YEAR,
  ...fields,
});

export const achievement = (kind, refId, date) => ({
  id: `${kind}/${refId}/${date}`,
  kind,
  refId,
  date,
  createdAt: NEW_YEAR,
});

/** A little of every kind of record. */
export const everyKind = () => ({
  goals: [
    goal({ targetDate: '2027-12-31' }),
    goal({
      title: 'Visit a café 🎉',
      category: 'Other',
      status: 'completed',
      completedAt: '2027-07-11T09:00:00.000Z',
    }),
  ],
  subGoals: steps(3, firstDone(1)),
  checkIns: checkInsFrom('2027-07-05', 7, { note: 'Up early' }),
  diary: [entry('2027-07-11', 'First line\n第二行', { mood: 4, linkedGoalIds: ['Run 5k'] })],
  achievements: [
    achievement('subgoal_completed', 'Run 5k/1', '2027-03-01'),
    achievement('goal_completed', 'Visit a café 🎉', '2027-07-11'),
    achievement('streak_7', null, '2027-07-11'),
  ],
});

export const backupOf = (data) => encodeBackup({ ...EMPTY_STATE, ...data }, NOW);
