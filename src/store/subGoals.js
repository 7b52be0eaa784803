import { weakMapMemoize } from '@reduxjs/toolkit';
import { byPosition } from '../rules/order';
import { recordList } from './changes';
import { createLookup } from './views';

// { id, goalId, title, targetDate: day | null, done, doneAt: instant | null, position, createdAt }
// The code calls a sub-goal a step.

export const subGoalRecords = recordList('subGoals');

const ofGoal = createLookup('subGoals', (step) => step.goalId);
const inOrder = weakMapMemoize((steps) => [...steps].sort(byPosition));
export const selectSteps = (state, goalId) => inOrder(ofGoal(state, goalId));

/** The present form of a step that a screen holds, or undefined once it is deleted. */
export const selectSameStep = (state, { goalId, id }) =>
  ofGoal(state, goalId).find((step) => step.id === id);

const withId = createLookup('subGoals', (step) => step.id);
export const selectStep = (state, id) => withId(state, id)[0];
