import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, SectionTitle } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { firstDayOfYear } from '../../../rules/days';
import { liveRun } from '../../../rules/streaks';
import { selectLongestRuns } from '../../../store/derived/history';
import { spoken } from '../../../strings/common';
import { dates } from '../../../strings/dates';
import { todayText } from '../../../strings/today';
import { yearText } from '../../../strings/year';
import { layout, themedStyles } from '../../../theme';

const WIDEST_PERCENT = 48;

export function LongestRuns({ year, today }) {
  const styles = useStyles();
  const runs = useSelector((state) => selectLongestRuns(state, year));
  if (runs.length === 0) return null;
  const name = (day) => dates.short(day, firstDayOfYear(year));

  return (
    <>
      <SectionTitle>{yearText.runs}</SectionTitle>
      <Card style={styles.card}>
        {runs.map((run) => {
          const length = todayText.days(run.length);
          const span = yearText.span(
            name(run.start),
            liveRun([run], today) ? undefined : name(run.end),
          );
          return (
            <View
              key={run.start}
              accessible
              role="group"
              aria-label={spoken(length, span)}
              style={layout.spread}
            >
              <View
                style={[
                  styles.bar,
                  { minWidth: `${(WIDEST_PERCENT * run.length) / runs[0].length}%` },
                ]}
              >
                <Text variant="label" tone="onBand">
                  {length}
                </Text>
              </View>
              <Text variant="caption" tone="muted" style={layout.shrink}>
                {span}
              </Text>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 8 },
  bar: {
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: 24,
    backgroundColor: colors.band,
  },
}));
