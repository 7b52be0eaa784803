import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { BAND_HEIGHT, RunBand } from '../../components/RunBand';
import { Text } from '../../components/Text';
import { addDays } from '../../rules/days';
import { runHolds } from '../../rules/streaks';
import { dates } from '../../strings/dates';
import { todayText } from '../../strings/today';
import { GRID_TEXT_SCALE, themedStyles } from '../../theme';

const StripDay = memo(function StripDay({ day, isToday, ...band }) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text
        variant={isToday ? 'label' : 'caption'}
        tone={isToday ? 'ink' : 'muted'}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
      >
        {dates.weekdayLetter(day)}
      </Text>
      <RunBand {...band}>
        {band.filled ? (
          <Icon name="check" size="small" tone="onBand" />
        ) : (
          <View style={isToday ? styles.awaited : styles.missed} />
        )}
      </RunBand>
    </View>
  );
});

/** The last seven days, ending today. */
export function WeekStrip({ runs, today }) {
  const days = useMemo(
    () => Array.from({ length: 7 }, (_, index) => addDays(today, index - 6)),
    [today],
  );
  const recentRuns = runs.filter((run) => run.end >= days[0]);
  const filled = days.map((day) => recentRuns.some((run) => runHolds(run, day)));
  return (
    <View
      accessible
      role="img"
      aria-label={todayText.lastWeek(filled.filter(Boolean).length)}
      style={useStyles().strip}
    >
      {days.map((day, index) => (
        <StripDay
          key={day}
          day={day}
          isToday={day === today}
          filled={filled[index]}
          starts={!filled[index - 1]}
          ends={!filled[index + 1]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  missed: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.line },
  awaited: {
    width: BAND_HEIGHT - 4,
    height: BAND_HEIGHT - 4,
    borderRadius: BAND_HEIGHT / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.progress,
  },
}));
