import { monthOf } from '../rules/days';
import { GOAL_COMPLETED, STEP_COMPLETED } from '../rules/records';
import { recordList } from './changes';
import { createLookup } from './views';

// { id, kind: 'goal_completed' | 'subgoal_completed' | 'streak_7' | 'streak_30' | 'streak_100',
//   refId: the goal's or sub-goal's id | null, date: day, createdAt }

export const achievementRecords = recordList('achievements');

export const isCompletion = ({ kind }) => kind === GOAL_COMPLETED || kind === STEP_COMPLETED;

export const selectAchievementsOfMonth = createLookup('achievements', ({ date }) => monthOf(date));

const STREAKS = Symbol('streaks');
const about = createLookup('achievements', (won) => (isCompletion(won) ? won.refId : STREAKS));

export const selectStreakAchievements = (state) => about(state, STREAKS);

// The kind matters: in a restored backup a goal and a sub-goal may share an id.
export const selectCompletions = (state, kind, record) =>
  about(state, record.id).filter((won) => won.kind === kind);
