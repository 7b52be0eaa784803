import { APP_NAME, counted, fileSize, number } from './common';
import { dates } from './dates';

const RECORD_NAMES = {
  goals: ['Goal', 'goals'],
  subGoals: ['Sub-goal', 'sub-goals'],
  checkIns: ['Check-in', 'check-ins'],
  diary: ['Diary entry', 'diary entries'],
  achievements: ['Achievement', 'achievements'],
};
const plural = (list) => RECORD_NAMES[list][1];
const place = ({ list, index }) =>
  list === 'settings' ? 'The settings record' : `${RECORD_NAMES[list][0]} ${number(index + 1)}`;

const WORDING = {
  // Forms
  noGoalTitle: () => 'Give your resolution a title',
  noStepTitle: () => 'Give the sub-goal a title',
  noStepName: () => 'Give the steps a name',
  noBody: () => 'An entry needs at least a word',
  tooLong: ({ limit, over }) =>
    `Too long by ${counted(over, 'character')}. The limit is ${number(limit)}`,
  badStepCount: ({ fewest, most }) => `Enter a whole number from ${fewest} to ${most}`,
  dateHasPassed: () => 'Choose today or a later date',
  yearOutOfRange: () => 'Choose a year from 1000 to 9999',
  futureEntry: () => 'An entry can’t be dated in the future',
  dateTaken: () => 'That day already has an entry',

  // Storage
  storageStalled: () =>
    `The phone’s storage is not responding. Close ${APP_NAME} and open it again.`,
  missingData: () => 'Part of the stored data is missing.',
  damagedData: () => 'Part of the stored data is damaged.',
  newerData: () => `It was saved by a newer version of ${APP_NAME}. Update the app to open it.`,

  // Backup files
  tooLarge: ({ size, limit }) => `The file is ${fileSize(size)}. The limit is ${limit / 1e6} MB`,
  notUtf8: () => 'The file is not UTF-8 text. Use the original, or save it again as UTF-8',
  emptyFile: () => 'The file is empty',
  cutShort: () => 'The file ends too early. It may not have been copied in full',
  notJson: () => 'The file is not valid JSON',
  otherFormat: () => `The file is not in ${APP_NAME}’s backup format`,
  rescueFile: () =>
    'This file holds what was rescued from unreadable storage, and may be the only copy of your writing. Keep it, and contact support',
  noVersion: () => 'The file has no valid “schemaVersion”',
  noExportTime: () => 'The file has no valid “exportedAt”',
  newerBackup: () => `Update ${APP_NAME}, then try again`,
  missingList: ({ list }) => `The list of ${plural(list)} is missing`,
  badRecord: (where) => `${place(where)} is missing or is not a record`,
  badField: (where) => `${place(where)} has no valid “${where.field}”`,
  repeatedId: (where) => `${place(where)} has the same id as an earlier one`,
  repeatedDay: ({ list, day }) => `Two ${plural(list)} on ${dates.full(day)}`,
  orphanStep: (where) => `${place(where)} belongs to a goal that is not in the file`,
};

export const problemText = { notSaved: 'Couldn’t save that change' };

/** The words for a form's problem, if there is one. */
export const describeProblem = (problem) => problem && WORDING[problem.code](problem);

/** The cause of any error, in words for the user. */
export function describeError(error) {
  if (error.fault) return WORDING[error.fault](error.facts);
  const isFull = /\bfull\b|ENOSPC|\bspace\b|quota/i.test(`${error.name} ${error.message}`);
  return isFull ? 'The phone’s storage is full. Free some space, then try again.' : error.message;
}
