import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CATEGORY_ICONS } from '../../components/categories';
import { FactLine } from '../../components/FactLine';
import { IconTile } from '../../components/IconTile';
import { PaceBadge } from '../../components/PaceBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spoken } from '../../strings/common';
import { goalsText, paceText } from '../../strings/goals';
import { layout } from '../../theme';
import { useStanding } from './useStanding';

/** A goal's card, which opens its detail. `brief` leaves out the category; `children` go below. */
export const GoalRow = memo(function GoalRow({ goal, brief, children }) {
  const navigation = useNavigation();
  const { percent, pace, note } = useStanding(goal);
  const category = !brief && goal.category;
  // In the order shown, so that voice control finds the row by what the user reads.
  const summary = spoken(
    goal.title,
    category,
    note?.text,
    paceText.verdicts[pace?.verdict],
    goalsText.percent(percent),
  );
  return (
    <Card flush>
      <Touchable
        label={summary}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
        style={styles.row}
      >
        {!brief && <IconTile name={CATEGORY_ICONS[goal.category]} />}
        <View style={styles.words}>
          <Text variant="strong">{goal.title}</Text>
          <View style={layout.spread}>
            <FactLine lead={category} note={note} />
            {pace && <PaceBadge verdict={pace.verdict} />}
          </View>
          <ProgressBar percent={percent} />
        </View>
      </Touchable>
      {children}
    </Card>
  );
});

export const drawGoalRow = ({ item }) => <GoalRow goal={item} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  words: { flex: 1, gap: 1 },
});
