import { memo } from 'react';
import { useSelector } from 'react-redux';
import { CardSlice } from '../../../components/Card';
import { dueNote } from '../../../components/dueNote';
import { TickRow, WithOptions } from '../../../components/ListRow';
import { useServices } from '../../../services';
import { selectStepDoneOn } from '../../../store/derived/standing';
import { selectToday } from '../../../store/today';
import { stepText } from '../../../strings/goals';

/** Only a step of a goal that `isLive` counts down: nothing is overdue in a finished goal. */
export const StepRow = memo(function StepRow({ step, last, isLive, onTick, onOptions }) {
  const { dayOf } = useServices().clock;
  const today = useSelector(selectToday);
  const doneOn = useSelector((state) => step.done && selectStepDoneOn(state, step, dayOf));
  const note = doneOn
    ? { text: stepText.doneOn(doneOn, today) }
    : isLive && dueNote(step.targetDate, today);
  return (
    <CardSlice last={last}>
      <WithOptions name={step.title} onOptions={() => onOptions(step)}>
        <TickRow
          title={step.title}
          checked={step.done}
          note={note}
          onPress={() => onTick(step, !step.done)}
        />
      </WithOptions>
    </CardSlice>
  );
});
