import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../../rules/records';
import { milestoneLength } from '../../rules/streaks';
import { selectSubjectOf } from '../../store/derived/history';
import { dotted } from '../../strings/common';
import { achievementText } from '../../strings/year';

function describe({ kind }, goal, step) {
  const { goalCompleted, stepDone, streak } = achievementText;
  switch (kind) {
    case GOAL_COMPLETED:
      return {
        icon: 'trophy',
        iconTone: 'star',
        title: goal?.title ?? goalCompleted,
        about: goal && goalCompleted,
      };
    case STEP_COMPLETED:
      return { icon: 'star', iconTone: 'star', title: step?.title ?? stepDone, about: goal?.title };
    default:
      return { icon: 'fire', iconTone: 'flame', title: streak(milestoneLength(kind)) };
  }
}

/** Leads to its goal through `onGoal(goalId)`. One without a goal calls `onOther`, if given. */
export const AchievementRow = memo(function AchievementRow({ achievement, when, onGoal, onOther }) {
  const { goal, step } = useSelector((state) => selectSubjectOf(state, achievement), shallowEqual);
  const { about, ...row } = describe(achievement, goal, step);
  const onPress = goal ? () => onGoal(goal.id) : onOther;
  return (
    <ListRow {...row} detail={dotted(about, when)} leadsOn={Boolean(onPress)} onPress={onPress} />
  );
});
