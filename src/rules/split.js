import { addDays, daysBetween, firstDayOfYear } from './days';
import { hasTimeLeft } from './goals';

export const FEWEST_STEPS = 2;
export const MOST_STEPS = 366;

export const isStepCount = (text) =>
  /^\s*\d+\s*$/.test(text) && Number(text) >= FEWEST_STEPS && Number(text) <= MOST_STEPS;

function stepDate(goal, number, count, today) {
  if (!hasTimeLeft(goal, today)) return null;
  const target = goal.targetDate;
  const newYear = firstDayOfYear(goal.year);
  const from = today < newYear && newYear <= target ? newYear : today;
  return addDays(from, Math.floor((number * daysBetween(from, target)) / count));
}

/** Step `number` (from 1) of an even split of the time that the goal has left. */
export const splitStep = ({ goal, name, count, today }, number) => ({
  title: `${name.trim()} ${number}`,
  targetDate: stepDate(goal, number, count, today),
});

export const splitSteps = (split) =>
  Array.from({ length: split.count }, (_, index) => splitStep(split, index + 1));

const COUNTED_THINGS = /(?:^|\s)(\d+)\s+([a-z])([a-z]+)s(?=$|[\s.,!])/i;
const IRREGULAR_STEM = /(s|u|ie|oe|ve|sse|use|che|she|xe)$/i;

/** "Read 24 books" suggests 24 steps named "Book". Plurals that need a dictionary give `plainName`. */
export function suggestSplit(title, plainName) {
  const [, count, initial, rest] = COUNTED_THINGS.exec(title) ?? [];
  if (!count || !isStepCount(count)) return { name: plainName, count: '' };
  return { name: IRREGULAR_STEM.test(rest) ? plainName : initial.toUpperCase() + rest, count };
}
