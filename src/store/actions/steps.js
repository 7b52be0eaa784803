import { isActive } from '../../rules/goals';
import { STEP_COMPLETED } from '../../rules/records';
import { selectCompletions } from '../achievements';
import { recordsChanged } from '../changes';
import { selectGoal } from '../goals';
import { selectSameStep, selectSteps } from '../subGoals';
import { award, isAnyOfAnotherDay } from './award';

/** An action on a step as it is now, which does nothing once the step is gone. */
const onStep = (shownStep, plan) => (state, moment) => {
  const step = selectSameStep(state, shownStep);
  return step && plan(step, state, moment);
};

/** Adds `{ title, targetDate }`s after the goal's other steps. Outcome: the new `steps`. */
export const addSteps =
  (goalId, outlines) =>
  (state, { now, newId }) => {
    if (!selectGoal(state, goalId)) return undefined;
    const firstPosition = (selectSteps(state, goalId).at(-1)?.position ?? -1) + 1;
    const steps = outlines.map(({ title, targetDate }, index) => ({
      id: newId(),
      goalId,
      title: title.trim(),
      targetDate,
      done: false,
      doneAt: null,
      position: firstPosition + index,
      createdAt: now,
    }));
    return recordsChanged({ subGoals: { add: steps } }, { steps });
  };

export const reviseStep = (shownStep, { title, targetDate }) =>
  onStep(shownStep, (step) =>
    recordsChanged({ subGoals: { update: [{ ...step, title: title.trim(), targetDate }] } }),
  );

const putTickBack = (doneStep, achievements) =>
  onStep(doneStep, (step) =>
    step.done
      ? undefined
      : recordsChanged({
          subGoals: { update: [{ ...step, done: true, doneAt: doneStep.doneAt }] },
          achievements: { add: achievements },
        }),
  );

/**
 * Outcome: `wasLastStep` when this leaves an active goal with nothing open, and the action `undo`
 * when it drops the date of an earlier day.
 */
export const markStep = (shownStep, done) =>
  onStep(shownStep, (step, state, moment) => {
    if (step.done === done) return undefined;
    const wasLastStep =
      done &&
      selectSteps(state, step.goalId).every((other) => other.done || other === step) &&
      isActive(selectGoal(state, step.goalId));
    const dropped = selectCompletions(state, STEP_COMPLETED, step);
    return recordsChanged(
      {
        subGoals: { update: [{ ...step, done, doneAt: done ? moment.now : null }] },
        achievements: {
          remove: dropped,
          add: done ? [award(moment, { kind: STEP_COMPLETED, refId: step.id })] : [],
        },
      },
      { wasLastStep, undo: isAnyOfAnotherDay(dropped, moment) && putTickBack(step, dropped) },
    );
  });

/** Puts a step in the place of `neighbour`, and renumbers those between. */
export const moveStep = (shownStep, neighbour) =>
  onStep(shownStep, (step, state) => {
    const steps = selectSteps(state, step.goalId);
    const place = steps.findIndex(({ id }) => id === neighbour.id);
    if (place < 0) return undefined;
    const reordered = steps.filter((other) => other !== step);
    reordered.splice(place, 0, step);
    const update = reordered.flatMap((other, position) =>
      other.position === position ? [] : { ...other, position },
    );
    return recordsChanged({ subGoals: { update } });
  });

export const removeSteps = (steps) => (state) =>
  recordsChanged({
    subGoals: { remove: steps },
    achievements: {
      remove: steps.flatMap((step) => selectCompletions(state, STEP_COMPLETED, step)),
    },
  });
