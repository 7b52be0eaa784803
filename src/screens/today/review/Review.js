import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useOverlay } from '../../../components/overlays/OverlayHost';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { yearOf } from '../../../rules/days';
import { carryGoalOver } from '../../../store/actions/goals';
import { selectGoalsToReview } from '../../../store/goals';
import { selectToday } from '../../../store/today';
import { common } from '../../../strings/common';
import { detailText } from '../../../strings/goals';
import { reviewText } from '../../../strings/year';
import { layout } from '../../../theme';
import { GoalRow } from '../../common/GoalRow';
import { useArchive } from '../../common/useArchive';
import { useCommit } from '../../common/useCommit';
import { NewDateSheet } from './NewDateSheet';

const GoalUnderReview = memo(function GoalUnderReview({ goal }) {
  const commit = useCommit();
  const open = useOverlay();
  const { archive } = useArchive(goal);

  async function carryOver() {
    if ((await commit(carryGoalOver(goal.id))).saved) open(NewDateSheet, { goalId: goal.id });
  }

  const aboutGoal = { accessibilityHint: goal.title, style: layout.grow };
  return (
    <GoalRow goal={goal}>
      <View style={[layout.wrap, styles.answers]}>
        <Button {...aboutGoal} kind="tonal" label={detailText.archive} onPress={archive} />
        <Button {...aboutGoal} label={reviewText.carryOver} onPress={carryOver} />
      </View>
    </GoalRow>
  );
});

const drawGoal = ({ item }) => <GoalUnderReview goal={item} />;

export function Review({ navigation }) {
  const goals = useSelector(selectGoalsToReview);
  const year = yearOf(useSelector(selectToday));
  return (
    <Screen title={reviewText.title} onBack={navigation.goBack}>
      <PagedList
        items={goals}
        renderItem={drawGoal}
        firstRows={5}
        header={
          goals.length > 0 && (
            <Text tone="muted" style={styles.hint}>
              {reviewText.hint(year)}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="check-circle"
            title={reviewText.finished}
            hint={reviewText.finishedHint(year)}
            action={{ label: common.done, onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: 14, paddingBottom: 14 },
  hint: { marginHorizontal: 4, marginBottom: 12 },
});
