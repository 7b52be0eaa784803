import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { monthOf, shiftMonth } from '../../rules/days';
import { selectMonth } from '../../store/derived/history';
import { selectToday } from '../../store/today';
import { calendarText } from '../../strings/calendar';
import { dates } from '../../strings/dates';
import { layout } from '../../theme';
import { MarksLegend } from './DayMarks';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';

function MonthHeading({ month, onShift }) {
  const totals = useSelector((state) => calendarText.totals(selectMonth(state, month)));
  return (
    <View style={styles.heading}>
      <IconButton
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
        icon="chevron-right"
        tone="primary"
        label={calendarText.nextMonth}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

function MonthBrowser({ onDay }) {
  const thisMonth = monthOf(useSelector(selectToday));
  // Null follows today, also into a new month.
  const [chosenMonth, setChosenMonth] = useState(null);
  const month = chosenMonth ?? thisMonth;

  function shift(count) {
    const next = shiftMonth(month, count);
    setChosenMonth(next === thisMonth ? null : next);
  }

  return (
    <>
      <Card style={styles.card}>
        <MonthHeading month={month} onShift={shift} />
        <MonthGrid month={month} onShift={shift} onDay={onDay} />
        <MarksLegend />
      </Card>
      {month !== thisMonth && (
        <Button kind="link" label={calendarText.thisMonth} onPress={() => setChosenMonth(null)} />
      )}
    </>
  );
}

export function CalendarTab({ navigation }) {
  const open = useOverlay();
  const showDay = useCallback((day) => open(DaySheet, { day, navigation }), [open, navigation]);
  return (
    <Screen inTab title={calendarText.title}>
      <ScrollBody>
        <MonthBrowser onDay={showDay} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: 8 },
});
