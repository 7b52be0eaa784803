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

const idsOf = weakMapMemoize((steps) => steps.map(({ id }) => id));
const stepsFound = new WeakMap();

/** The step that an achievement is for. One search each costs far less than indexing all steps. */
export function selectStepOf(state, achievement) {
  if (!stepsFound.has(achievement)) {
    stepsFound.set(
      achievement,
      state.subGoals[idsOf(state.subGoals).lastIndexOf(achievement.refId)],
    );
  }
  const found = stepsFound.get(achievement);
  return found && selectSameStep(state, found);
}
