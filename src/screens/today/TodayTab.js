import { useSelector } from 'react-redux';
import { SectionTitle } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { monthNumberOf } from '../../rules/days';
import { selectActiveGoals } from '../../store/goals';
import { selectToday } from '../../store/today';
import { dates } from '../../strings/dates';
import { todayText } from '../../strings/today';
import { NoActiveGoals } from '../common/emptyGoalLists';
import { GoalWithNextStep } from './GoalWithNextStep';
import { ReviewInvitation } from './review/ReviewInvitation';
import { StreakCard } from './StreakCard';

const drawGoal = ({ item }) => <GoalWithNextStep goal={item} />;

export function TodayTab() {
  const today = useSelector(selectToday);
  const goals = useSelector(selectActiveGoals);
  return (
    <Screen inTab title={todayText.title} subtitle={dates.withWeekday(today, today)}>
      <PagedList
        items={goals}
        renderItem={drawGoal}
        firstRows={3}
        header={
          <>
            <StreakCard />
            {monthNumberOf(today) === 1 && <ReviewInvitation />}
            {goals.length > 0 && <SectionTitle>{todayText.resolutions}</SectionTitle>}
          </>
        }
        empty={<NoActiveGoals offersAdding />}
      />
    </Screen>
  );
}
