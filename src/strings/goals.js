import { monthOf, yearOf } from '../rules/days';
import { counted, number } from './common';
import { dates } from './dates';

const outOf = (done, total) => `${number(done)} of ${number(total)}`;

export const goalsText = {
  title: 'Goals',
  add: 'Add resolution',
  search: 'Search goals',
  filters: 'Filters',
  status: 'Status',
  statuses: { active: 'Active', completed: 'Completed', all: 'All' },
  category: 'Category',
  year: 'Year',
  anyCategory: 'Any category',
  anyYear: 'Any year',

  none: 'No resolutions yet',
  noneHint: (year) => `What would make ${year} a good year? Name it, then break it into steps.`,
  decemberHint: 'What would you like to achieve? Name it, then break it into steps.',
  noneActive: 'No active resolutions',
  noneActiveHint: 'Everything is completed or archived. What comes next?',
  noMatch: 'No goals match',
  noMatchHint: 'Try other words or other filters.',
  tryAllHint: 'Try other words or other filters, or look under All.',
  clearFilters: 'Clear search and filters',
  completedTitle: 'Completed goals',
  noneCompleted: 'Completed goals will appear here.',

  overdue: 'Overdue',
  daysLeft: (days) => (days === 0 ? 'Due today' : `${counted(days, 'day')} left`),
  archived: 'Archived',
  completedOn: (day) => `Completed ${dates.full(day)}`,
  percent: (value) => `${value}%`,
};

export const paceText = {
  verdicts: { ahead: 'Ahead', onTrack: 'On track', behind: 'Behind' },
  reasons: {
    lateStep: ({ step }, today) => `${step.title} was due ${dates.long(step.targetDate, today)}.`,
    ownPlan: () => 'No step is overdue.',
    notStarted: ({ since }, today) => `The pace counts from ${dates.long(since, today)}.`,
    evenPace: ({ done, total, expected, since }, today) =>
      `${outOf(done, total)} done${since ? ` since ${dates.long(since, today)}` : ''}. ` +
      `An even pace would be ${number(expected)} by now.`,
  },
};

export const editorText = {
  newTitle: 'New resolution',
  editTitle: 'Edit resolution',
  title: 'Title',
  description: 'Description',
  targetDate: 'Target date',
  shortcuts: {
    monthEnd: (day) => `End of ${dates.month(monthOf(day))}`,
    threeMonths: () => 'In 3 months',
    yearEnd: (day) => `End of ${yearOf(day)}`,
  },
};

export const detailText = {
  title: 'Resolution',
  more: 'More',
  outOf,
  progress: 'Progress',
  setOn: (day) => `Set on ${dates.full(day)}`,
  target: (date) => `Target ${date}`,
  stepsPastTarget: (count) =>
    `${counted(count, 'step is', 'steps are')} due after the target date.`,
  markComplete: 'Mark complete',
  completeQuestion: 'Complete this goal too?',
  completeHint: (title) => `Every step of “${title}” is done.`,
  complete: 'Complete',
  notYet: 'Not yet',
  completed: 'Goal completed. Well done!',
  reopen: 'Reopen',
  reopened: 'Reopened',
  archive: 'Archive',
  archived: 'Archived. You can find it in Goals, under All.',
  unarchive: 'Unarchive',
  deleteQuestion: 'Delete this resolution?',
  deleteWarning: (title, steps) =>
    `“${title}”${steps ? ` and its ${counted(steps, 'sub-goal')}` : ''} will be gone for good. ` +
    'Diary entries stay.',
  deleted: 'Resolution deleted',
};

export const stepText = {
  heading: 'Sub-goals',
  noneHint: 'Small steps show your progress and tell you what to do next.',
  addTitle: 'Add sub-goal',
  editTitle: 'Edit sub-goal',
  field: 'Sub-goal title',
  add: 'Add',
  added: (count) => `${counted(count, 'sub-goal')} added`,
  doneOn: (day, today) => `Done ${dates.short(day, today)}`,
  unticked: 'Unticked',
  showDone: (count) => `Show ${number(count)} done`,
  hideDone: 'Hide done',
  place: (place, total) => `Step ${outOf(place, total)}`,
  after: (title) => `after “${title}”`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  deleteQuestion: 'Delete this sub-goal?',
  deleteWarning: (title) => `“${title}” will be gone for good.`,
};

export const splitText = {
  title: 'Split into steps',
  name: 'Step name',
  plainName: 'Step',
  count: 'Number of steps',
  spreadHint: 'Steps are numbered, and spread evenly up to the target date.',
  undatedHint: 'Steps are numbered. They get dates only when the goal has a target date ahead.',
  between: (count) => `… ${number(count)} more …`,
  add: 'Add steps',
  added: (count) => `${counted(count, 'step')} added`,
};
