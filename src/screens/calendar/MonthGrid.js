import { memo, useCallback, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useSelector } from 'react-redux';
import { dayInMonth, monthOf } from '../../rules/days';
import { selectWeekStart } from '../../store/settings';
import { DayCell } from './DayCell';
import { MonthHeading } from './MonthHeading';
import { SwipeArea } from './SwipeArea';

// Colours come from our own cells, because the library reads its theme only once.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library keeps the month, and tells only its header how to change it.
function LibraryHeading({ month, firstDay, addMonth, shiftRef }) {
  useImperativeHandle(shiftRef, () => addMonth);
  return (
    <MonthHeading month={month.toString('yyyy-MM')} firstWeekday={firstDay} onShift={addMonth} />
  );
}

export const MonthGrid = memo(function MonthGrid({ firstMonth, onMonth, onDay }) {
  const firstWeekday = useSelector(selectWeekStart) === 'mon' ? 1 : 0;
  const shift = useRef(null);
  const drawHeading = useCallback((props) => <LibraryHeading {...props} shiftRef={shift} />, []);
  const drawDay = useCallback(
    ({ date }) => <DayCell day={date.dateString} firstWeekday={firstWeekday} onPress={onDay} />,
    [firstWeekday, onDay],
  );
  return (
    <SwipeArea onSwipe={(count) => shift.current(count)}>
      <Calendar
        testID="month"
        current={dayInMonth(firstMonth, 15)} // No zone can push mid-month into another.
        firstDay={firstWeekday}
        customHeader={drawHeading}
        dayComponent={drawDay}
        onMonthChange={({ dateString }) => onMonth(monthOf(dateString))}
        hideExtraDays
        theme={THEME}
        style={styles.grid}
      />
    </SwipeArea>
  );
});

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
