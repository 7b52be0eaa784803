import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FactLine } from '../../../components/FactLine';
import { PaceBadge } from '../../../components/PaceBadge';
import { Text } from '../../../components/Text';
import { countDone, countStepsPastTarget, isActive, isCompleted } from '../../../rules/goals';
import { dotted } from '../../../strings/common';
import { dates } from '../../../strings/dates';
import { detailText, paceText } from '../../../strings/goals';
import { useStanding } from '../../common/useStanding';
import { ProgressRing } from './ProgressRing';

const LONGEST_TITLE_BESIDE_RING = 32;

export function GoalSummary({ goal }) {
  const { today, setOn, steps, percent, pace, note } = useStanding(goal);
  const target = goal.targetDate && dates.long(goal.targetDate, today);
  const stepsPastTarget = pace ? countStepsPastTarget(goal, steps) : 0;
  // A completed goal is at 100% whatever its steps say.
  const showsCount = steps.length > 0 && !isCompleted(goal);
  const isTitleLong = goal.title.length > LONGEST_TITLE_BESIDE_RING;
  const title = (
    <Text role="heading" aria-level={2} variant="title">
      {goal.title}
    </Text>
  );

  return (
    <Card style={styles.card}>
      {isTitleLong && title}
      <View style={styles.top}>
        <ProgressRing
          percent={percent}
          caption={showsCount && detailText.outOf(countDone(steps), steps.length)}
        />
        <View style={[styles.facts, { minWidth: 140 * useWindowDimensions().fontScale }]}>
          {!isTitleLong && title}
          <FactLine lead={dotted(goal.category, goal.year)} />
          <FactLine lead={isActive(goal) && target} note={note} />
          {pace && <PaceBadge verdict={pace.verdict} />}
        </View>
      </View>
      {goal.description !== '' && <Text>{goal.description}</Text>}
      <View>
        {pace && <FactLine lead={paceText.reasons[pace.reason](pace, today)} />}
        {stepsPastTarget > 0 && (
          <FactLine note={{ text: detailText.stepsPastTarget(stepsPastTarget), tone: 'warning' }} />
        )}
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
