import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { isInDecember, yearOf } from '../../rules/days';
import { selectHasGoals } from '../../store/goals';
import { selectToday } from '../../store/today';
import { goalsText } from '../../strings/goals';

export function NoActiveGoals({ offersAdding }) {
  const navigation = useNavigation();
  const hasGoals = useSelector(selectHasGoals);
  const today = useSelector(selectToday);
  const firstHint = isInDecember(today)
    ? goalsText.decemberHint
    : goalsText.noneHint(yearOf(today));
  return (
    <EmptyState
      icon="flag-variant-outline"
      title={hasGoals ? goalsText.noneActive : goalsText.none}
      hint={hasGoals ? goalsText.noneActiveHint : firstHint}
      action={
        offersAdding && { label: goalsText.add, onPress: () => navigation.navigate('GoalEditor') }
      }
    />
  );
}

export function NoCompletedGoals() {
  return <EmptyState icon="trophy-outline" title={goalsText.noneCompleted} />;
}
