import { useSelector } from 'react-redux';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { selectCompletedGoals } from '../../store/goals';
import { goalsText } from '../../strings/goals';
import { drawGoalRow } from '../common/GoalRow';
import { NoCompletedGoals } from '../common/emptyGoalLists';

export function CompletedGoals({ navigation }) {
  const goals = useSelector(selectCompletedGoals);
  return (
    <Screen title={goalsText.completedTitle} onBack={navigation.goBack}>
      <PagedList items={goals} renderItem={drawGoalRow} empty={<NoCompletedGoals />} />
    </Screen>
  );
}
