import { counted, dotted, spoken } from './common';
import { dates } from './dates';

export const calendarText = {
  title: 'Calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  thisMonth: 'Go to this month',
  weekdaysFromSunday: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  totals: ({ checkIns, completions }) =>
    dotted(counted(checkIns, 'check-in'), counted(completions, 'completion')),
  day({ day, checkIn, completion, entry }) {
    const marks = spoken(checkIn && 'check-in', completion && 'completion', entry && 'diary entry');
    return dates.fullWithWeekday(day) + (marks && `: ${marks}`);
  },
  marks: { checkIn: 'Check-in', completion: 'Completion', entry: 'Diary entry' },
  today: 'Today',
  checkedIn: 'Checked in',
  addNote: 'Add a note',
  nothing: 'Nothing is recorded on this day.',
  writeEntry: 'Write entry',
};
