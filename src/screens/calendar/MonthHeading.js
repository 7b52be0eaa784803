import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { selectMonth } from '../../store/derived/history';
import { calendarText } from '../../strings/calendar';
import { dates } from '../../strings/dates';
import { layout } from '../../theme';

const Weekdays = memo(function Weekdays({ firstWeekday }) {
  const names = calendarText.weekdaysFromSunday;
  return (
    <View style={styles.weekdays}>
      {names.map((_, index) => (
        <Text
          key={index}
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {names[(index + firstWeekday) % 7]}
        </Text>
      ))}
    </View>
  );
});

export function MonthHeading({ month, firstWeekday, onShift }) {
  const totals = useSelector((state) => calendarText.totals(selectMonth(state, month)));
  return (
    <>
      <View style={styles.heading}>
        <IconButton
          repeats
          icon="chevron-left"
          tone="primary"
          label={calendarText.previousMonth}
          onPress={() => onShift(-1)}
        />
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} variant="title" style={layout.centeredText}>
            {dates.monthAndYear(month)}
          </Text>
          <Text variant="caption" tone="muted" style={layout.centeredText}>
            {totals}
          </Text>
        </View>
        <IconButton
          repeats
          icon="chevron-right"
          tone="primary"
          label={calendarText.nextMonth}
          onPress={() => onShift(1)}
        />
      </View>
      <Weekdays firstWeekday={firstWeekday} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: 8 },
  weekdays: { flexDirection: 'row', marginBottom: 4 },
  weekday: { flex: 1, textAlign: 'center' },
});
