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
import { layout } from '../../theme';
import { useStanding } from './useStanding';

/** A goal's card, which opens its detail. `brief` leaves out the category; `children` go below. */
export const GoalRow = memo(function GoalRow({ goal, brief, children }) {
  const navigation = useNavigation();
  const { percent, pace, note, summary } = useStanding(goal);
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
            <FactLine lead={!brief && goal.category} note={note} />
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
