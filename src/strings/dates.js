import { dayInMonth, formatDay, yearOf } from '../rules/days';

/** Names the year only when it is not the year of `near`. */
const nearby = (pattern) => (day, near) =>
  formatDay(day, yearOf(day) === yearOf(near) ? pattern : `${pattern} yyyy`);

const ofMonth = (pattern) => (month) => formatDay(dayInMonth(month, 1), pattern);

export const dates = {
  full: (day) => formatDay(day, 'd MMMM yyyy'),
  fullWithWeekday: (day) => formatDay(day, 'cccc, d MMMM yyyy'),
  withWeekday: nearby('cccc, d MMMM'),
  long: nearby('d MMMM'),
  short: nearby('d MMM'),
  shortWithYear: (day) => formatDay(day, 'd MMM yyyy'),
  weekdayLetter: (day) => formatDay(day, 'ccccc'),
  monthAndYear: ofMonth('MMMM yyyy'),
  month: ofMonth('MMMM'),
  shortMonth: ofMonth('MMM'),
};
