import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { daysOfMonth, monthOf, monthsOfYear, yearOf } from '../../rules/days';
import { ascending, byDateNewestFirst } from '../../rules/order';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../../rules/records';
import { isCompletion, selectAchievementsOfMonth } from '../achievements';
import { selectCheckInsOfMonth, selectRuns } from '../checkIns';
import { selectEntriesOfMonth } from '../diary';
import { selectGoal, selectGoalYears } from '../goals';
import { selectStepOf } from '../subGoals';
import { selectToday } from '../today';

const RUNS_SHOWN = 3;
const argument = (_, value) => value;
const datesOf = (records) => new Set(records.map(({ date }) => date));

/** A month's totals, and what happened on each of its days. */
export const selectMonth = createSelector(
  [selectCheckInsOfMonth, selectAchievementsOfMonth, selectEntriesOfMonth, argument],
  (checkIns, achievements, entries, month) => {
    const completions = achievements.filter(isCompletion);
    const [checkedIn, completed, written] = [checkIns, completions, entries].map(datesOf);
    return {
      checkIns: checkIns.length,
      completions: completions.length,
      goals: completions.filter(({ kind }) => kind === GOAL_COMPLETED).length,
      days: daysOfMonth(month).map((day) => ({
        day,
        checkIn: checkedIn.has(day),
        completion: completed.has(day),
        entry: written.has(day),
      })),
    };
  },
);

export const selectAchievementsOn = createSelector(
  [(state, day) => selectAchievementsOfMonth(state, monthOf(day)), argument],
  (achievements, day) => achievements.filter(({ date }) => date === day).sort(byDateNewestFirst),
);

const eachMonth = (selectOfMonth) =>
  Array.from(
    { length: 12 },
    (_, index) => (state, year) => selectOfMonth(state, monthsOfYear(year)[index]),
  );

const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
const newestFirst = weakMapMemoize((records) => [...records].sort(byDateNewestFirst));

/** Newest first, as the `length` and `slice` that a paged list needs. Only months that it reaches are sorted. */
export const selectYearAchievements = createSelector(
  eachMonth(selectAchievementsOfMonth),
  (...months) => ({
    length: total(months, 'length'),
    slice: (start, end) =>
      months
        .reduceRight(
          (taken, month) => (taken.length < end ? taken.concat(newestFirst(month)) : taken),
          [],
        )
        .slice(start, end),
  }),
);

export const selectYearCounts = createSelector(eachMonth(selectMonth), (...months) => ({
  checkIns: total(months, 'checkIns'),
  steps: total(months, 'completions') - total(months, 'goals'),
  goals: total(months, 'goals'),
}));

/** A run that crosses New Year counts whole in both years. */
export const selectLongestRuns = createSelector([selectRuns, argument], (runs, year) =>
  runs
    .filter((run) => yearOf(run.start) <= year && year <= yearOf(run.end))
    .sort((a, b) => b.length - a.length || ascending(b.start, a.start))
    .slice(0, RUNS_SHOWN),
);

/** This year and every year that has any data, newest first. */
export function selectYearsWithData(state) {
  const months = [selectCheckInsOfMonth, selectAchievementsOfMonth, selectEntriesOfMonth].flatMap(
    (lookup) => lookup.keys(state),
  );
  const years = [selectToday(state), ...months].map(yearOf).concat(selectGoalYears(state));
  return [...new Set(years)].sort((a, b) => b - a);
}

/** The `goal` and `step` that an achievement is about, where it has them. */
export function selectSubjectOf(state, achievement) {
  const { kind, refId } = achievement;
  if (kind === GOAL_COMPLETED) return { goal: selectGoal(state, refId) };
  const step = kind === STEP_COMPLETED ? selectStepOf(state, achievement) : undefined;
  return { step, goal: step && selectGoal(state, step.goalId) };
}
