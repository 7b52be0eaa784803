import { isDay, toUtcInstant } from './days';
import { CATEGORIES } from './goals';
import { MILESTONES, milestoneKind } from './streaks';

export const SCHEMA_VERSION = 1;

export const GOAL_COMPLETED = 'goal_completed';
export const STEP_COMPLETED = 'subgoal_completed';
export const WEEK_STARTS = ['mon', 'sun'];
export const MOODS = [1, 2, 3, 4, 5];

// A reader gives a field's value in the form that the app stores, or undefined if it is not valid.
const when = (isValid) => (value) => (isValid(value) ? value : undefined);
const nullable = (read) => (value) => (value === undefined || value === null ? null : read(value));
const oneOf = (choices) => when((value) => choices.includes(value));
const isText = (value) => typeof value === 'string';

const text = when(isText);
const id = (value) => (Number.isSafeInteger(value) ? String(value) : text(value) || undefined);
const ids = (value) => (Array.isArray(value) && value.every(id) ? value.map(id) : undefined);
const day = when(isDay);
const instant = toUtcInstant;
const category = (value) =>
  CATEGORIES.find((name) => isText(value) && name.toLowerCase() === value.toLowerCase());

/** Every field of every kind of record, with its reader. */
export const RECORD_FIELDS = {
  goals: {
    id,
    title: text,
    description: text,
    category,
    year: when((value) => Number.isInteger(value) && value >= 1000 && value <= 9999),
    targetDate: nullable(day),
    status: oneOf(['active', 'completed', 'archived']),
    completedAt: nullable(instant),
    createdAt: instant,
    updatedAt: instant,
  },
  subGoals: {
    id,
    goalId: id,
    title: text,
    targetDate: nullable(day),
    done: oneOf([true, false]),
    doneAt: nullable(instant),
    position: when(Number.isInteger),
    createdAt: instant,
  },
  checkIns: {
    id,
    date: day,
    note: nullable((value) => (value === '' ? null : text(value))),
    createdAt: instant,
  },
  diary: {
    id,
    date: day,
    mood: nullable(oneOf(MOODS)),
    body: text,
    linkedGoalIds: ids,
    createdAt: instant,
    updatedAt: instant,
  },
  achievements: {
    id,
    kind: oneOf([GOAL_COMPLETED, STEP_COMPLETED, ...MILESTONES.map(milestoneKind)]),
    refId: nullable(id),
    date: day,
    createdAt: instant,
  },
};

export const SETTINGS_FIELDS = {
  weekStart: oneOf(WEEK_STARTS),
  lastBackupAt: nullable(instant),
  schemaVersion: () => SCHEMA_VERSION,
};

export const RECORD_LISTS = Object.keys(RECORD_FIELDS);

/** `{ goals: make('goals'), subGoals: make('subGoals'), … }` */
export const perList = (make, lists = RECORD_LISTS) =>
  Object.fromEntries(lists.map((list) => [list, make(list)]));

export const countRecords = (data) => perList((list) => data[list].length);
export const hasRecords = (data) => RECORD_LISTS.some((list) => data[list].length > 0);
