import { Activity, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Screen, ScrollBody } from '../../components/Screen';
import { monthOf, shiftMonth } from '../../rules/days';
import { selectWeekStart } from '../../store/settings';
import { selectToday } from '../../store/today';
import { calendarText } from '../../strings/calendar';
import { dates } from '../../strings/dates';
import { MarksLegend } from './DayMarks';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';
import { MonthHeading } from './MonthHeading';
import { SwipeArea } from './SwipeArea';

function MonthBrowser({ thisMonth, onDay }) {
  const firstWeekday = useSelector(selectWeekStart) === 'mon' ? 1 : 0;
  const [chosen, setChosen] = useState(null);
  const month = chosen ?? thisMonth;
  const shift = (count) => setChosen((current) => shiftMonth(current ?? thisMonth, count));
  useAnnouncement(chosen && dates.monthAndYear(chosen));

  // The months on either side are drawn in React's spare time, so a turn only has to show one.
  const grids = [shiftMonth(month, -1), month, shiftMonth(month, 1)].map((drawn) => (
    <Activity key={drawn} mode={drawn === month ? 'visible' : 'hidden'}>
      <MonthGrid month={drawn} firstWeekday={firstWeekday} onDay={onDay} />
    </Activity>
  ));
  return (
    <>
      <Card style={styles.card}>
        <SwipeArea onSwipe={shift}>
          <MonthHeading month={month} firstWeekday={firstWeekday} onShift={shift} />
          {grids}
        </SwipeArea>
        <MarksLegend />
      </Card>
      {month !== thisMonth && (
        <Button kind="link" label={calendarText.thisMonth} onPress={() => setChosen(thisMonth)} />
      )}
    </>
  );
}

export function CalendarTab({ navigation }) {
  const open = useOverlay();
  const thisMonth = monthOf(useSelector(selectToday));
  const showDay = useCallback((day) => open(DaySheet, { day, navigation }), [open, navigation]);
  return (
    <Screen inTab title={calendarText.title}>
      <ScrollBody>
        <MonthBrowser key={thisMonth} thisMonth={thisMonth} onDay={showDay} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 4 } });
