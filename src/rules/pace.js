import { daysBetween, firstDayOfYear } from './days';
import { countDone, earliestDatedStep, hasPassed, hasTimeLeft, isActive } from './goals';

/**
 * Whether a goal is `ahead`, `onTrack` or `behind`, with the facts that explain it, or null where
 * pace does not apply. `setOn` is the day the goal was made; `doneOn(step)` the day a step was done.
 */
export function judgePace({ goal, steps, today, setOn, doneOn }) {
  const open = steps.filter((step) => !step.done);
  if (!isActive(goal) || !hasTimeLeft(goal, today) || open.length === 0) return null;

  const earliest = earliestDatedStep(open);
  if (earliest && hasPassed(earliest.targetDate, today)) {
    return { verdict: 'behind', reason: 'lateStep', step: earliest };
  }

  const newYear = firstDayOfYear(goal.year);
  const start = setOn > newYear ? setOn : newYear;
  // Last year's work must not hide this year's stall. No step is older than its goal, though a
  // change of zone can put `setOn` a day after it.
  const counted = steps.filter((step) => !step.done || doneOn(step) >= newYear);
  const done = countDone(counted);
  const span = daysBetween(start, goal.targetDate);
  const elapsed = daysBetween(start, today);
  const expected = span > 0 && elapsed > 0 ? (counted.length * elapsed) / span : 0;

  const isSlow = done < Math.floor(expected);
  if (isSlow && open.every((step) => step.targetDate !== null)) {
    return { verdict: 'onTrack', reason: 'ownPlan' };
  }
  const isFast = done > Math.ceil(expected);
  const since = counted.length < steps.length ? start : null;
  return {
    verdict: isSlow ? 'behind' : isFast ? 'ahead' : 'onTrack',
    reason: since && since > today ? 'notStarted' : 'evenPace',
    done,
    total: counted.length,
    expected: Math.floor(expected),
    since,
  };
}
