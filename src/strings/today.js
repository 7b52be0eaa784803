import { counted, noun } from './common';

export const todayText = {
  title: 'Today',
  currentStreak: 'Current streak',
  longestStreak: 'Longest streak',
  days: (count) => counted(count, 'day'),
  dayUnit: (count) => noun(count, 'day'),
  figure: (name, count) => `${name}: ${counted(count, 'day')}`,
  lastWeek: (count) => `Last seven days: ${counted(count, 'check-in')}`,

  firstStreak: 'Your first check-in starts a streak',
  newStreak: 'Start a new streak today',
  toMilestone: (days, milestone) => `${counted(days, 'day')} to ${milestone}`,
  toBest: (days) => `${counted(days, 'day')} to your personal best`,
  atBest: 'This is your personal best',

  checkIn: 'Check in',
  addNote: 'Checked in · Add a note',
  editNote: 'Checked in · Edit note',
  checkedIn: (streak) => `Checked in. Current streak: ${counted(streak, 'day')}`,
  milestoneReached: (length) => `${length} days in a row. Well done!`,

  resolutions: 'Your resolutions',
  nextStep: 'Next step',
  stepDone: (title) => `Done: ${title}`,
};

export const noteText = {
  field: 'Note',
  undo: 'Undo check-in',
  undoQuestion: 'Undo this check-in?',
  undoWarning: 'Its note will be discarded too.',
  undone: 'Check-in undone',
  tooLate: 'A check-in can be undone only on its own day',
};
