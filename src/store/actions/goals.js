import { yearOf } from '../../rules/days';
import { hasPassed, isActive, isArchived, isCompleted } from '../../rules/goals';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../../rules/records';
import { selectCompletions } from '../achievements';
import { recordsChanged } from '../changes';
import { completionTime, selectGoal } from '../goals';
import { selectSteps } from '../subGoals';
import { award, isAnyOfAnotherDay } from './award';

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
  if (!changes) return undefined;
  const { outcome, ...lists } = changes;
  return recordsChanged(lists, outcome);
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

const completeAs = (goalId, completedAt, achievements) =>
  onGoal(
    goalId,
    (goal, moment, state) =>
      isActive(goal) && {
        goals: revised(goal, { status: 'completed', completedAt }, moment),
        achievements: { remove: selectCompletions(state, GOAL_COMPLETED, goal), add: achievements },
      },
  );

export const markGoalComplete = (goalId) => (state, moment) => {
  const won = award(moment, { kind: GOAL_COMPLETED, refId: goalId });
  return completeAs(goalId, moment.now, [won])(state, moment);
};

/** Outcome: the action `undo`, when this drops the date of an earlier day. */
export const reopenGoal = (goalId) =>
  onGoal(goalId, (goal, moment, state) => {
    const dropped = selectCompletions(state, GOAL_COMPLETED, goal);
    const undo =
      isAnyOfAnotherDay(dropped, moment) && completeAs(goalId, goal.completedAt, dropped);
    return {
      goals: revised(goal, { status: 'active', completedAt: null }, moment),
      achievements: { remove: dropped },
      outcome: { undo },
    };
  });

// In the archive only `completedAt` tells a win, and a restored goal's may disagree with its status.
export const markGoalArchived = (goalId) =>
  onGoal(goalId, (goal, moment) => {
    const completedAt = isCompleted(goal) ? completionTime(goal) : null;
    return { goals: revised(goal, { status: 'archived', completedAt }, moment) };
  });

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
