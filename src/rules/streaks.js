import { addDays, daysBetween } from './days';

export const MILESTONES = [7, 30, 100];
export const milestoneKind = (length) => `streak_${length}`;
export const milestoneLength = (kind) =>
  MILESTONES.find((length) => milestoneKind(length) === kind);

/** Unbroken runs of the given distinct days, oldest first: `{ start, end, length }`. */
export function findRuns(days) {
  const sorted = [...days].sort();
  const runs = [];
  for (let first = 0; first < sorted.length;) {
    const length = runLengthFrom(sorted, first);
    runs.push({ start: sorted[first], end: sorted[first + length - 1], length });
    first += length;
  }
  return runs;
}

// Distinct sorted days are unbroken when their span equals their count, so a run is measured in
// doubling strides, and a streak of years costs a few dozen steps.
function runLengthFrom(sorted, first) {
  const reaches = (offset) =>
    first + offset < sorted.length && daysBetween(sorted[first], sorted[first + offset]) === offset;
  let last = 0;
  for (let stride = 1; stride >= 1;) {
    if (reaches(last + stride)) {
      last += stride;
      stride *= 2;
    } else {
      stride /= 2;
    }
  }
  return last + 1;
}

export const runHolds = (run, day) => run.start <= day && day <= run.end;

/** The run that holds today, or that ended yesterday and can still go on. */
export function liveRun(runs, today) {
  const latest = runs.findLast((run) => run.start <= today);
  return latest && daysBetween(latest.end, today) <= 1 ? latest : undefined;
}

export function currentStreak(runs, today) {
  const run = liveRun(runs, today);
  return run ? Math.min(run.length, daysBetween(run.start, today) + 1) : 0;
}

export const longestStreak = (runs) => runs.reduce((most, run) => Math.max(most, run.length), 0);

export const nextMilestone = (streak) => MILESTONES.find((length) => length > streak);

/** Milestones that the live run has reached and has no achievement for: `{ kind, date }`. */
export function unrewardedMilestones(runs, today, streakAchievements) {
  const run = liveRun(runs, today);
  const streak = currentStreak(runs, today);
  return MILESTONES.filter((length) => length <= streak)
    .map((length) => ({ kind: milestoneKind(length), date: addDays(run.start, length - 1) }))
    .filter(
      ({ kind }) => !streakAchievements.some((won) => won.kind === kind && runHolds(run, won.date)),
    );
}
