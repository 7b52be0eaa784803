import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FactLine } from '../../../components/FactLine';
import { PaceBadge } from '../../../components/PaceBadge';
import { Text } from '../../../components/Text';
import { countDone, isActive } from '../../../rules/goals';
import { dotted } from '../../../strings/common';
import { dates } from '../../../strings/dates';
import { detailText, paceText } from '../../../strings/goals';
import { useStanding } from '../../common/useStanding';
import { ProgressRing } from './ProgressRing';

export function GoalSummary({ goal }) {
  const { today, setOn, steps, percent, pace, note } = useStanding(goal);
  const target = goal.targetDate && dates.long(goal.targetDate, today);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <ProgressRing
          percent={percent}
          caption={steps.length > 0 && detailText.outOf(countDone(steps), steps.length)}
        />
        <View style={[styles.facts, { minWidth: 140 * useWindowDimensions().fontScale }]}>
          <Text role="heading" aria-level={2} variant="title">
            {goal.title}
          </Text>
          <FactLine lead={dotted(goal.category, goal.year)} />
          <FactLine lead={isActive(goal) && target} note={note} />
          {pace && <PaceBadge verdict={pace.verdict} />}
        </View>
      </View>
      {goal.description !== '' && <Text>{goal.description}</Text>}
      <View>
        {pace && <FactLine lead={paceText.reasons[pace.reason](pace, today)} />}
        <FactLine
          lead={dotted(
            detailText.setOn(setOn),
            !isActive(goal) && target && detailText.target(target),
          )}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16, rowGap: 8 },
  facts: { flex: 1, gap: 3 },
});
