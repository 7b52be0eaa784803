import { judgePace } from '../../rules/pace';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../../rules/records';
import { selectCompletions } from '../achievements';
import { completionTime } from '../goals';
import { selectSteps } from '../subGoals';
import { selectToday } from '../today';

// A completion day is its achievement's stored date. `dayOf` (the clock's) is for a record whose
// achievement a restored backup lacks.

export const selectGoalCompletedOn = (state, goal, dayOf) =>
  selectCompletions(state, GOAL_COMPLETED, goal)[0]?.date ?? dayOf(completionTime(goal));

export const selectStepDoneOn = (state, step, dayOf) =>
  selectCompletions(state, STEP_COMPLETED, step)[0]?.date ?? dayOf(step.doneAt ?? step.createdAt);

export const selectPace = (state, goal, { setOn, dayOf }) =>
  judgePace({
    goal,
    steps: selectSteps(state, goal.id),
    today: selectToday(state),
    setOn,
    doneOn: (step) => selectStepDoneOn(state, step, dayOf),
  });
