import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Screen, ScrollBody } from '../../components/Screen';
import { monthOf } from '../../rules/days';
import { selectToday } from '../../store/today';
import { calendarText } from '../../strings/calendar';
import { MarksLegend } from './DayMarks';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';

function MonthBrowser({ thisMonth, onDay, onReturn }) {
  const [month, setMonth] = useState(thisMonth);
  return (
    <>
      <Card style={styles.card}>
        <MonthGrid firstMonth={thisMonth} onMonth={setMonth} onDay={onDay} />
        <MarksLegend />
      </Card>
      {month !== thisMonth && (
        <Button kind="link" label={calendarText.thisMonth} onPress={onReturn} />
      )}
    </>
  );
}

export function CalendarTab({ navigation }) {
  const open = useOverlay();
  const thisMonth = monthOf(useSelector(selectToday));
  const [returns, setReturns] = useState(0);
  const showDay = useCallback((day) => open(DaySheet, { day, navigation }), [open, navigation]);
  return (
    <Screen inTab title={calendarText.title}>
      <ScrollBody>
        <MonthBrowser
          key={`${thisMonth} ${returns}`}
          thisMonth={thisMonth}
          onDay={showDay}
          onReturn={() => setReturns(returns + 1)}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 4 } });
