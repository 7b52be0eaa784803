import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { isActive, isArchived } from '../../../rules/goals';
import { selectGoal } from '../../../store/goals';
import { detailText } from '../../../strings/goals';
import { useGoalProgress } from '../../common/useGoalProgress';
import { GoalActions } from './GoalActions';
import { GoalSummary } from './GoalSummary';
import { StepList } from './StepList';

function StatusFooter({ goal }) {
  const { complete, reopen } = useGoalProgress(goal);
  if (isArchived(goal))
    return <ListRow icon="archive-outline" tone="muted" title={detailText.archived} />;
  const button = isActive(goal)
    ? { kind: 'success', icon: 'trophy', label: detailText.markComplete, onPress: complete }
    : { kind: 'tonal', icon: 'undo', label: detailText.reopen, onPress: reopen };
  return <Button {...button} />;
}

export function GoalDetail({ navigation, route }) {
  const stored = useSelector((state) => selectGoal(state, route.params.goalId));
  // A deleted goal stays on show while its screen closes.
  const [goal, setShown] = useState(stored);
  if (stored && stored !== goal) setShown(stored);
  if (!goal) return <Screen title={detailText.title} onBack={navigation.goBack} />;

  return (
    <Screen
      title={detailText.title}
      onBack={navigation.goBack}
      actions={<GoalActions goal={goal} />}
      footer={<StatusFooter goal={goal} />}
    >
      <StepList goal={goal} header={<GoalSummary goal={goal} />} />
    </Screen>
  );
}
