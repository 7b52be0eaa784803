import { daysBetween } from '../rules/days';
import { hasPassed } from '../rules/goals';
import { goalsText } from '../strings/goals';

/** "12 days left" or a red "Overdue", as `{ text, tone }`. Nothing without a date. */
export function dueNote(targetDate, today) {
  if (targetDate === null) return undefined;
  return hasPassed(targetDate, today)
    ? { text: goalsText.overdue, tone: 'danger' }
    : { text: goalsText.daysLeft(daysBetween(today, targetDate)) };
}
