import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { PagedList } from '../../components/PagedList';
import { yearOf } from '../../rules/days';
import { firstLine } from '../../rules/text';
import { selectCheckInOn } from '../../store/checkIns';
import { selectAchievementsOn } from '../../store/derived/history';
import { selectEntryOn } from '../../store/diary';
import { selectToday } from '../../store/today';
import { calendarText } from '../../strings/calendar';
import { dates } from '../../strings/dates';
import { AchievementRow } from '../common/AchievementRow';
import { NoteSheet } from '../common/NoteSheet';

export function DaySheet({ day, navigation, close }) {
  const open = useOverlay();
  const today = useSelector(selectToday);
  const checkIn = useSelector((state) => selectCheckInOn(state, day));
  const achievements = useSelector((state) => selectAchievementsOn(state, day));
  const entry = useSelector((state) => selectEntryOn(state, day));

  function goTo(screen, params) {
    close();
    navigation.navigate(screen, params);
  }
  const openEntry = () => goTo('EntryEditor', { date: day });

  const checkInRow = checkIn && (
    <ListRow
      leadsOn
      icon="check-circle"
      iconTone="success"
      title={calendarText.checkedIn}
      detail={checkIn.note ?? calendarText.addNote}
      onPress={() => open(NoteSheet, { checkIn })}
    />
  );
  const entryRow = entry && (
    <ListRow
      leadsOn
      icon="pencil"
      iconTone="primary"
      title={calendarText.marks.entry}
      detail={firstLine(entry.body)}
      detailLines={2}
      onPress={openEntry}
    />
  );
  const drawAchievement = ({ item }) => (
    <AchievementRow
      achievement={item}
      onGoal={(goalId) => goTo('GoalDetail', { goalId })}
      onOther={() => goTo('YourYear', { year: yearOf(day) })}
    />
  );

  return (
    <Sheet
      title={dates.withWeekday(day, today)}
      body="list"
      onDismiss={close}
      footer={
        !entry &&
        day <= today && (
          <Button kind="tonal" icon="pencil" label={calendarText.writeEntry} onPress={openEntry} />
        )
      }
    >
      <PagedList
        flush
        items={achievements}
        renderItem={drawAchievement}
        header={
          <>
            {checkInRow}
            {entryRow}
          </>
        }
        empty={!checkIn && !entry && <ListRow tone="muted" title={calendarText.nothing} />}
      />
    </Sheet>
  );
}
