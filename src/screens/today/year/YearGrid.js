import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Legend } from '../../../components/Legend';
import { Text } from '../../../components/Text';
import { monthsOfYear } from '../../../rules/days';
import { selectMonth } from '../../../store/derived/history';
import { dates } from '../../../strings/dates';
import { yearText } from '../../../strings/year';
import { themedStyles } from '../../../theme';

const LONGEST_MONTH = 31;
const NARROWEST_FOR_FULL_STARS = 380;
const STAR = { name: 'star', size: 'speck', tone: 'onFill' };

function fillOf({ day, checkIn, completion }, today) {
  if (checkIn) return 'checkedIn';
  if (completion) return 'completed';
  if (day === today) return 'today';
  return day < today ? 'past' : 'ahead';
}

function MonthRow({ month, today, isNarrow }) {
  const styles = useStyles();
  const summary = useSelector((state) => selectMonth(state, month));
  return (
    <View
      accessible
      role="img"
      aria-label={yearText.monthSummary(month, summary)}
      style={styles.month}
    >
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.15} style={styles.name}>
        {dates.shortMonth(month)}
      </Text>
      {Array.from({ length: LONGEST_MONTH }, (_, index) => {
        const marks = summary.days[index];
        const style = [styles.day, marks && styles[fillOf(marks, today)]];
        return marks?.completion ? (
          <Icon key={index} {...STAR} style={[style, styles.star, isNarrow && styles.smallStar]} />
        ) : (
          <View key={index} style={style} />
        );
      })}
    </View>
  );
}

/** Every day of the year on one screen. A screen reader gets one stop per month. */
export function YearGrid({ year, today }) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROWEST_FOR_FULL_STARS;
  return (
    <Card style={styles.card}>
      {monthsOfYear(year).map((month) => (
        <MonthRow key={month} month={month} today={today} isNarrow={isNarrow} />
      ))}
      <Legend
        entries={{
          [yearText.checkIn]: <View style={[styles.swatch, styles.checkedIn]} />,
          [yearText.completion]: (
            <Icon {...STAR} style={[styles.swatch, styles.completed, styles.star]} />
          ),
          [yearText.both]: (
            <Icon {...STAR} style={[styles.swatch, styles.checkedIn, styles.star]} />
          ),
        }}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 1, paddingHorizontal: 10 },
  month: { flexDirection: 'row', alignItems: 'center', gap: 1.5 },
  name: { width: 29 },
  day: { flex: 1, height: 14, borderRadius: 2.5 },
  star: { lineHeight: 14, textAlign: 'center', overflow: 'hidden' },
  smallStar: { fontSize: 7 },
  checkedIn: { backgroundColor: colors.progress },
  completed: { backgroundColor: colors.outline },
  today: {
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  past: { backgroundColor: colors.faint, opacity: 0.55 },
  ahead: { backgroundColor: colors.line, opacity: 0.5 },
  swatch: { width: 10, height: 14, borderRadius: 2.5 },
}));
