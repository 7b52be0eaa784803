import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { dueNote } from '../../components/dueNote';
import { isActive, isArchived, isCompleted, progressPercent } from '../../rules/goals';
import { useServices } from '../../services';
import { selectGoalCompletedOn, selectPace } from '../../store/derived/standing';
import { selectSteps } from '../../store/subGoals';
import { selectToday } from '../../store/today';
import { dotted } from '../../strings/common';
import { goalsText } from '../../strings/goals';

/** How a goal stands today: its steps, progress, pace and status `note`. */
export function useStanding(goal) {
  const { dayOf } = useServices().clock;
  const setOn = useMemo(() => dayOf(goal.createdAt), [dayOf, goal.createdAt]);
  const today = useSelector(selectToday);
  const steps = useSelector((state) => selectSteps(state, goal.id));
  const pace = useSelector((state) => selectPace(state, goal, { setOn, dayOf }), shallowEqual);
  const completedOn = useSelector(
    (state) => isCompleted(goal) && selectGoalCompletedOn(state, goal, dayOf),
  );

  const percent = progressPercent(goal, steps);
  const note = isActive(goal)
    ? dueNote(goal.targetDate, today)
    : {
        text: dotted(
          completedOn && goalsText.completedOn(completedOn),
          isArchived(goal) && goalsText.archived,
        ),
      };
  return { today, setOn, steps, percent, pace, note };
}
