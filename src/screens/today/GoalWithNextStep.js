import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Rule } from '../../components/Card';
import { dueNote } from '../../components/dueNote';
import { ListRow, TickRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { useBriefState } from '../../components/useBriefState';
import { nextStep } from '../../rules/goals';
import { markStep } from '../../store/actions/steps';
import { selectSteps } from '../../store/subGoals';
import { selectToday } from '../../store/today';
import { common } from '../../strings/common';
import { detailText, stepText } from '../../strings/goals';
import { todayText } from '../../strings/today';
import { GoalRow } from '../common/GoalRow';
import { AddStepSheet } from '../common/StepSheets';
import { useGoalProgress } from '../common/useGoalProgress';
import { useUndoOffer } from '../common/useUndoOffer';

// A ticked step stays in its place this long, to be seen, and to take a slow second tap.
const LINGER_MS = 900;

function NextStep({ goal }) {
  const open = useOverlay();
  const offerUndo = useUndoOffer();
  const { tick, complete } = useGoalProgress(goal);
  const today = useSelector(selectToday);
  const steps = useSelector((state) => selectSteps(state, goal.id));
  const [lingeringId, setLingeringId] = useBriefState(LINGER_MS);

  const step = steps.find(({ id }) => id === lingeringId) ?? nextStep(steps, today);

  async function tickOff() {
    if (step.done) return;
    setLingeringId(step.id);
    const { changed, completedGoal } = await tick(step, true);
    if (changed && !completedGoal) offerUndo(todayText.stepDone(step.title), markStep(step, false));
  }

  if (steps.length === 0) {
    return (
      <ListRow
        icon="plus"
        tone="primary"
        title={stepText.addTitle}
        onPress={() => open(AddStepSheet, { goal })}
      />
    );
  }
  if (!step) {
    return (
      <ListRow icon="trophy" tone="success" title={detailText.markComplete} onPress={complete} />
    );
  }
  const isDue = step.targetDate !== null && step.targetDate <= today;
  const openNote = isDue ? dueNote(step.targetDate, today) : { text: todayText.nextStep };
  return (
    <TickRow
      title={step.title}
      checked={step.done}
      note={step.done ? { text: common.done } : openNote}
      onPress={tickOff}
    />
  );
}

export const GoalWithNextStep = memo(function GoalWithNextStep({ goal }) {
  return (
    <GoalRow goal={goal} brief>
      <Rule />
      <NextStep goal={goal} />
    </GoalRow>
  );
});
