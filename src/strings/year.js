import { counted, noun, spoken } from './common';
import { dates } from './dates';

export const yearText = {
  title: 'Your year',
  chooseYear: 'Choose a year',
  yearButton: (year) => `Year: ${year}`,
  counts: {
    checkIns: (count) => noun(count, 'check-in'),
    steps: (count) => `${noun(count, 'step')} done`,
    goals: (count) => `${noun(count, 'goal')} completed`,
  },
  monthSummary: (month, { checkIns, completions }) =>
    `${dates.month(month)}: ${spoken(counted(checkIns, 'check-in'), counted(completions, 'completion'))}`,
  checkIn: 'Check-in',
  completion: 'Completion',
  both: 'Both',
  runs: 'Longest runs',
  span: (from, to = 'now') => (from === to ? from : `${from} – ${to}`),
  achievements: 'Achievements',
  noAchievements: 'No achievements yet',
  noAchievementsHint: 'Tick a step, complete a goal or check in seven days running.',
};

export const achievementText = {
  streak: (length) => `${length}-day streak`,
  goalCompleted: 'Goal completed',
  stepDone: 'Step done',
};

export const reviewText = {
  title: 'Review',
  invitation: (count) => `${counted(count, 'resolution')} from before this year`,
  hint: (year) =>
    `Which of these still matter in ${year}? Carrying one over keeps its steps. Archived ones stay in Goals, under All.`,
  carryOver: 'Carry over',
  carriedOver: (year) => `Carried over to ${year}`,
  newDateHint: (title) => `Give “${title}” a new target date?`,
  notNow: 'Not now',
  finished: 'Nothing left to review',
  finishedHint: (year) => `Here’s to ${year}.`,
};
