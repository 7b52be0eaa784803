import { yearOf } from '../../rules/days';
import { hasPassed, isActive, isArchived } from '../../rules/goals';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../../rules/records';
import { selectCompletions } from '../achievements';
import { recordsChanged } from '../changes';
import { selectGoal } from '../goals';
import { selectSteps } from '../subGoals';
import { award } from './award';

const editableFields = ({ title, description, category, year, targetDate }) => ({
  title: title.trim(),
  description: description.trim(),
  category,
  year,
  targetDate,
});

const revised = (goal, fields, { now }) => ({ update: [{ ...goal, ...fields, updatedAt: now }] });

/** An action on a goal that does nothing once the goal is gone, or when `plan` gives no changes. */
const onGoal = (goalId, plan) => (state, moment) => {
  const goal = selectGoal(state, goalId);
  const changes = goal && plan(goal, moment, state);
  return changes ? recordsChanged(changes) : undefined;
};

/** Outcome: the new `goalId`. */
export const addGoal =
  (fields) =>
  (_, { now, newId }) => {
    const goal = {
      id: newId(),
      ...editableFields(fields),
      status: 'active',
      completedAt: null,
      createdAt: now,
      updatedAt: now,
    };
    return recordsChanged({ goals: { add: [goal] } }, { goalId: goal.id });
  };

export const reviseGoal = (goalId, fields) =>
  onGoal(goalId, (goal, moment) => ({
    goals: revised(goal, editableFields({ ...goal, ...fields }), moment),
  }));

export const markGoalComplete = (goalId) =>
  onGoal(
    goalId,
    (goal, moment) =>
      isActive(goal) && {
        goals: revised(goal, { status: 'completed', completedAt: moment.now }, moment),
        achievements: { add: [award(moment, { kind: GOAL_COMPLETED, refId: goalId })] },
      },
  );

export const reopenGoal = (goalId) =>
  onGoal(goalId, (goal, moment, state) => ({
    goals: revised(goal, { status: 'active', completedAt: null }, moment),
    achievements: { remove: selectCompletions(state, GOAL_COMPLETED, goal) },
  }));

export const markGoalArchived = (goalId) =>
  onGoal(goalId, (goal, moment) => ({ goals: revised(goal, { status: 'archived' }, moment) }));

export const markGoalUnarchived = (goalId) =>
  onGoal(
    goalId,
    (goal, moment) =>
      isArchived(goal) && {
        goals: revised(goal, { status: goal.completedAt ? 'completed' : 'active' }, moment),
      },
  );

export const carryGoalOver = (goalId) =>
  onGoal(goalId, (goal, moment, state) => {
    const isStale = ({ targetDate }) => hasPassed(targetDate, moment.today);
    const targetDate = isStale(goal) ? null : goal.targetDate;
    return {
      goals: revised(goal, { year: yearOf(moment.today), targetDate }, moment),
      subGoals: {
        update: selectSteps(state, goalId)
          .filter((step) => !step.done && isStale(step))
          .map((step) => ({ ...step, targetDate: null })),
      },
    };
  });

export const removeGoal = (goalId) =>
  onGoal(goalId, (goal, _, state) => {
    const steps = selectSteps(state, goalId);
    return {
      goals: { remove: [goal] },
      subGoals: { remove: steps },
      achievements: {
        remove: steps
          .flatMap((step) => selectCompletions(state, STEP_COMPLETED, step))
          .concat(selectCompletions(state, GOAL_COMPLETED, goal)),
      },
      diary: {
        update: state.diary
          .filter((entry) => entry.linkedGoalIds.includes(goalId))
          .map((entry) => ({
            ...entry,
            linkedGoalIds: entry.linkedGoalIds.filter((id) => id !== goalId),
          })),
      },
    };
  });
