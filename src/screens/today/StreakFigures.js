import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { currentStreak, longestStreak, nextMilestone } from '../../rules/streaks';
import { selectRuns } from '../../store/checkIns';
import { selectToday } from '../../store/today';
import { number } from '../../strings/common';
import { todayText } from '../../strings/today';
import { layout } from '../../theme';
import { WeekStrip } from './WeekStrip';

function encouragement(current, longest) {
  if (current === 0) return longest === 0 ? todayText.firstStreak : todayText.newStreak;
  const milestone = nextMilestone(current);
  if (milestone) return todayText.toMilestone(milestone - current, milestone);
  return current < longest ? todayText.toBest(longest - current) : todayText.atBest;
}

function Figure({ name, days, style, children }) {
  return (
    <View accessible role="group" aria-label={todayText.figure(name, days)} style={style}>
      {children}
      <Text variant="caption" tone="muted">
        {name}
      </Text>
    </View>
  );
}

export function StreakFigures() {
  const today = useSelector(selectToday);
  const runs = useSelector(selectRuns);
  const current = currentStreak(runs, today);
  const longest = longestStreak(runs);
  return (
    <View style={styles.figures}>
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          <Icon name="fire" size="hero" tone={current > 0 ? 'flame' : 'faint'} />
          <Figure name={todayText.currentStreak} days={current} style={layout.shrink}>
            <View style={styles.current}>
              <Text variant="display">{number(current)}</Text>
              <Text variant="strong">{todayText.dayUnit(current)}</Text>
            </View>
          </Figure>
        </View>
        <Figure name={todayText.longestStreak} days={longest} style={styles.longest}>
          <Text variant="title">{todayText.days(longest)}</Text>
        </Figure>
      </View>
      <WeekStrip runs={runs} today={today} />
      <Text variant="caption" tone="muted" style={layout.centeredText}>
        {encouragement(current, longest)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 10, marginBottom: 10 },
  current: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  longest: { alignSelf: 'flex-end', alignItems: 'flex-end', marginLeft: 'auto' },
});
