import { APP_NAME, counted, number } from './common';
import { dates } from './dates';

export const settingsText = {
  title: 'Settings',
  weekStart: 'Week starts on',
  weekStarts: { mon: 'Monday', sun: 'Sunday' },
  helpAndData: 'Help and data',
  contactSupport: 'Contact support',
  supportSubject: `${APP_NAME} support`,
  supportBody: ({ version, system, model }) =>
    `\n\n—\nApp version: ${version}\nSystem: ${system}\nDevice: ${model}`,
  noMailApp: 'No mail app found',
  addressCopied: (address) => `${address} is on your clipboard.`,
  writeTo: (address) => `You can write to ${address}.`,
  version: (version) => `${APP_NAME} ${version}`,
  promise: 'No account and no network. Your data stays on this phone.',
};

export const eraseText = {
  title: 'Delete all data',
  question: 'Delete all data?',
  warning: 'Every goal, check-in and diary entry will be gone for good. Backup files are kept.',
  word: 'DELETE',
  field: 'Type DELETE to confirm',
  working: 'Deleting…',
  done: 'All data deleted',
  leftovers: 'Your data is deleted, but storage still holds pieces of it',
  leftoversHint: `Reopen ${APP_NAME} to clear them.`,
};

const age = (days) => ['today', 'yesterday'][Math.max(days, 0)] ?? `${counted(days, 'day')} ago`;

export const backupText = {
  heading: 'Backup',
  never: 'No backup yet',
  last: (daysAgo) => `Last backup: ${age(daysAgo)}`,
  hint: 'One file holds your goals, check-ins and diary.',
  notHere: 'Its file is not on this phone.',
  create: 'Create backup',
  created: 'Backup created',
  notCreated: 'Couldn’t create the backup',
  onlyHere: 'This copy is only on this phone, and goes if the app is removed. Keep one elsewhere.',
  saveCopy: 'Save a copy',
  copying: 'Saving a copy…',
  copied: 'Copy saved',
  notCopied: 'Couldn’t save the copy',
  deleteQuestion: 'Delete this backup?',
  deleteWarning: (name) => `${name} will be removed from this phone. Copies elsewhere stay.`,
  notDeleted: 'Couldn’t delete the backup',
};

export const restoreText = {
  restore: 'Restore',
  none: 'There are no backups on this phone.',
  notListed: 'Couldn’t list the backups.',
  showAll: (count) => `All ${number(count)} backups`,
  madeAt: ({ day, time }) => `${dates.shortWithYear(day)}, ${time}`,
  importFile: 'Import file',
  reading: 'Checking the backup…',
  invalid: 'Not a valid backup',
  newer: 'Backup made by a newer version',
  unreadable: 'Couldn’t read the file',
  question: 'Replace all data?',
  madeOn: (day) => `This backup was made on ${dates.full(day)}.`,
  safetyCopy: 'What you have now is backed up first.',
  inBackup: 'Backup',
  now: 'Now',
  lists: {
    goals: 'Goals',
    subGoals: 'Sub-goals',
    checkIns: 'Check-ins',
    diary: 'Diary entries',
    achievements: 'Achievements',
  },
  comparison: (name, inBackup, now) =>
    `${name}: ${number(inBackup)} in the backup${now === undefined ? '' : `, ${number(now)} now`}`,
  replace: 'Replace',
  working: 'Restoring…',
  done: 'Backup restored',
  replacedDataIn: (name) => `What you had before is in ${name}.`,
  failed: 'Couldn’t restore. Nothing was changed',
};
