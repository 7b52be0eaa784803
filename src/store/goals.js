import { createSelector } from '@reduxjs/toolkit';
import { isActive, isArchived, isCompleted, isUpForReview } from '../rules/goals';
import { ascending, byCreation, byTargetDate } from '../rules/order';
import { recordList } from './changes';
import { selectToday } from './today';
import { createLookup, createSortedView } from './views';

// { id, title, description, category, year, targetDate: day | null,
//   status: 'active' | 'completed' | 'archived', completedAt: instant | null, createdAt, updatedAt }

export const goalRecords = recordList('goals');

const withId = createLookup('goals', (goal) => goal.id);
export const selectGoal = (state, id) => withId(state, id)[0];

/** A restored backup may hold a completed goal without its time of completion. */
export const completionTime = (goal) => goal.completedAt ?? goal.updatedAt;

export const selectActiveGoals = createSortedView('goals', byTargetDate, isActive);

export const selectCompletedGoals = createSortedView(
  'goals',
  (a, b) => ascending(completionTime(b), completionTime(a)) || byCreation(b, a),
  isCompleted,
);

const selectGoalsPutAside = createSortedView(
  'goals',
  byTargetDate,
  (goal) => isArchived(goal) && !isCompleted(goal),
);

export const selectEveryGoal = createSelector(
  [selectActiveGoals, selectCompletedGoals, selectGoalsPutAside],
  (active, completed, putAside) => active.concat(completed, putAside),
);

export const selectHasGoals = (state) => state.goals.length > 0;

export const selectGoalYears = createSelector([(state) => state.goals], (goals) =>
  [...new Set(goals.map((goal) => goal.year))].sort((a, b) => b - a),
);

export const selectGoalsToReview = createSelector(
  [selectActiveGoals, selectToday],
  (goals, today) => goals.filter((goal) => isUpForReview(goal, today)),
);
