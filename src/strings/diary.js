import { number } from './common';

const MOOD_NAMES = { 1: 'Awful', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };

export const diaryText = {
  title: 'Diary',
  search: 'Search diary',
  writeToday: 'Write today',
  none: 'No entries yet',
  noneHint: 'A line a day is enough: what went well, and what got in the way.',
  noMatch: 'No entries match',
  noMatchHint: 'Try other words.',
  moodName: (mood) => MOOD_NAMES[mood],
  mood: (mood) => `Mood ${mood} of 5: ${MOOD_NAMES[mood]}`,
};

export const entryText = {
  title: 'Diary entry',
  date: 'Date',
  mood: 'Mood',
  body: 'Entry',
  statuses: { saved: 'Saved', saving: 'Saving…', unsaved: 'Not saved', untouched: '' },
  openOther: 'Open that entry',
  linkedGoals: 'Linked goals',
  linkGoals: 'Link goals',
  unlink: (title) => `Unlink ${title}`,
  moreLinks: (count) => `and ${number(count)} more`,
  draftReopened: 'This is the text that could not be saved last time.',
  saveDraft: 'Save this text',

  moveQuestion: 'Move this entry?',
  moveHint: (from, to) => `It will move from ${from} to ${to}.`,
  move: 'Move',
  deleteQuestion: 'Delete this entry?',
  deleteWarning: 'It will be gone for good.',
  emptiedQuestion: 'This entry is now empty',
  emptiedHint: 'Keep it as it was last saved, or delete it?',
  keep: 'Keep entry',
  deleteEmptied: 'Delete entry',
  unsavedQuestion: 'Leave without saving?',
  savedTextStays: (date) => `What was already saved stays on ${date}.`,
};
