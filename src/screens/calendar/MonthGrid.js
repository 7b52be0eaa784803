import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { dayInMonth } from '../../rules/days';
import { DayCell } from './DayCell';

// Colours come from our own cells, because the library reads its theme only once.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const NoHeader = () => null;

export const MonthGrid = memo(function MonthGrid({ month, firstWeekday, onDay }) {
  const drawDay = useCallback(
    ({ date }) => <DayCell day={date.dateString} firstWeekday={firstWeekday} onPress={onDay} />,
    [firstWeekday, onDay],
  );
  return (
    <Calendar
      testID="month"
      current={dayInMonth(month, 15)} // No zone can push mid-month into another.
      firstDay={firstWeekday}
      customHeader={NoHeader}
      dayComponent={drawDay}
      hideExtraDays
      theme={THEME}
      style={styles.grid}
    />
  );
});

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
