import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { BAND_HEIGHT, RunBand } from '../../components/RunBand';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dayOfMonth, monthOf, weekdayOf } from '../../rules/days';
import { selectMonth } from '../../store/derived/history';
import { selectToday } from '../../store/today';
import { calendarText } from '../../strings/calendar';
import { GRID_TEXT_SCALE, layout, themedStyles } from '../../theme';
import { DayMarks } from './DayMarks';

function selectCell(state, day, firstWeekday) {
  const { days } = selectMonth(state, monthOf(day));
  const index = dayOfMonth(day) - 1;
  const column = (weekdayOf(day) + 7 - firstWeekday) % 7;
  return {
    ...days[index],
    isToday: day === selectToday(state),
    starts: column === 0 || !days[index - 1]?.checkIn,
    ends: column === 6 || !days[index + 1]?.checkIn,
  };
}

export const DayCell = memo(function DayCell({ day, firstWeekday, onPress }) {
  const styles = useStyles();
  const cell = useSelector((state) => selectCell(state, day, firstWeekday), shallowEqual);
  const tone = cell.isToday ? 'onHeader' : cell.checkIn ? 'onBand' : 'ink';
  const figure = (
    <Text tone={tone} maxFontSizeMultiplier={GRID_TEXT_SCALE}>
      {dayOfMonth(day)}
    </Text>
  );
  return (
    <Touchable
      label={calendarText.day(cell)}
      accessibilityHint={cell.isToday ? calendarText.today : undefined}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <RunBand filled={cell.checkIn} starts={cell.starts} ends={cell.ends}>
        {cell.isToday ? <View style={[layout.centered, styles.today]}>{figure}</View> : figure}
      </RunBand>
      <DayMarks checkIn={cell.checkIn} completion={cell.completion} entry={cell.entry} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { alignSelf: 'stretch', height: 54, gap: 2, paddingTop: 2 },
  today: {
    width: BAND_HEIGHT,
    height: BAND_HEIGHT,
    borderRadius: BAND_HEIGHT / 2,
    backgroundColor: colors.brand,
  },
}));
