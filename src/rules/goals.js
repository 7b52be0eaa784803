import { addMonths, lastDayOfMonth, lastDayOfYear, isInDecember, monthOf, yearOf } from './days';

export const CATEGORIES = ['Health', 'Learning', 'Money', 'Relationships', 'Habits', 'Other'];

export const isActive = (goal) => goal.status === 'active';
export const isArchived = (goal) => goal.status === 'archived';

/** Archiving a completed goal does not take the win away. */
export const isCompleted = (goal) =>
  goal.status === 'completed' || (isArchived(goal) && goal.completedAt !== null);

export const hasPassed = (targetDate, today) => targetDate !== null && targetDate < today;

export const hasTimeLeft = (goal, today) => goal.targetDate !== null && goal.targetDate >= today;

export const searchableText = (goal) => `${goal.title}\n${goal.description}`;

export const countDone = (steps) => steps.reduce((count, step) => count + Number(step.done), 0);

export function progressPercent(goal, steps) {
  if (isCompleted(goal)) return 100;
  // Multiplying first keeps it exact: 29 / 100 * 100 is 28.999…
  return steps.length ? Math.floor((countDone(steps) * 100) / steps.length) : 0;
}

/** The open step with the earliest date, if any has one. `steps` are in position order. */
export const earliestDatedStep = (steps) =>
  steps
    .filter((step) => !step.done && step.targetDate !== null)
    .reduce((first, step) => (first?.targetDate <= step.targetDate ? first : step), undefined);

export const countStepsPastTarget = ({ targetDate }, steps) =>
  steps.filter(
    (step) => !step.done && step.targetDate !== null && hasPassed(targetDate, step.targetDate),
  ).length;

export function nextStep(steps, today) {
  const earliest = earliestDatedStep(steps);
  return earliest?.targetDate <= today ? earliest : steps.find((step) => !step.done);
}

export const isUpForReview = (goal, today) =>
  isActive(goal) && goal.year < yearOf(today) && !hasTimeLeft(goal, today);

export function yearChoices(today, ownYear = yearOf(today)) {
  const year = yearOf(today);
  return [...new Set([ownYear, year - 1, year, year + 1])].sort((a, b) => a - b);
}

/** One-tap target dates. In December the last one also moves the goal to next `year`. */
export function targetShortcuts(today, goalYear) {
  const nextYear = yearOf(today) + 1;
  const yearEnd = isInDecember(today)
    ? { day: lastDayOfYear(nextYear), year: nextYear }
    : { day: lastDayOfYear(Math.max(goalYear, yearOf(today))) };
  return [
    { name: 'monthEnd', day: lastDayOfMonth(monthOf(today)) },
    { name: 'threeMonths', day: addMonths(today, 3) },
    { name: 'yearEnd', ...yearEnd },
  ];
}
