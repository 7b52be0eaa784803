import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { dayInMonth } from '../../rules/days';
import { selectWeekStart } from '../../store/settings';
import { calendarText } from '../../strings/calendar';
import { DayCell } from './DayCell';

// Colours come from our own cells, because the library reads its theme only once.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library reads this day in the phone's zone, and mid-month no zone can push it out.
const MID_MONTH = 15;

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

export function MonthGrid({ month, onShift, onDay }) {
  const firstWeekday = useSelector(selectWeekStart) === 'mon' ? 1 : 0;
  const drawDay = useCallback(
    ({ date }) => <DayCell day={date.dateString} firstWeekday={firstWeekday} onPress={onDay} />,
    [firstWeekday, onDay],
  );
  // The library's header is hidden rather than replaced, because swipes go through its arrows.
  return (
    <>
      <Weekdays firstWeekday={firstWeekday} />
      <Calendar
        testID="month"
        initialDate={dayInMonth(month, MID_MONTH)}
        firstDay={firstWeekday}
        dayComponent={drawDay}
        enableSwipeMonths
        onPressArrowLeft={() => onShift(-1)}
        onPressArrowRight={() => onShift(1)}
        hideExtraDays
        hideArrows
        hideDayNames
        headerStyle={styles.hidden}
        theme={THEME}
        style={styles.grid}
      />
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginBottom: 4 },
  weekday: { flex: 1, textAlign: 'center' },
  hidden: { display: 'none' },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
