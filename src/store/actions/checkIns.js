import { findRuns, milestoneLength, unrewardedMilestones } from '../../rules/streaks';
import { selectStreakAchievements } from '../achievements';
import { recordsChanged } from '../changes';
import { selectCheckInDays, selectCheckInOn } from '../checkIns';
import { award } from './award';

/** Outcome: the `existing` check-in if today has one, or the `milestone` reached today, if any. */
export const checkIn = () => (state, moment) => {
  const { today, now, newId } = moment;
  const existing = selectCheckInOn(state, today);
  if (existing) return recordsChanged({}, { existing });

  const runs = findRuns(selectCheckInDays(state).concat(today));
  const reached = unrewardedMilestones(runs, today, selectStreakAchievements(state));
  return recordsChanged(
    {
      checkIns: { add: [{ id: newId(), date: today, note: null, createdAt: now }] },
      achievements: { add: reached.map((milestone) => award(moment, milestone)) },
    },
    { milestone: milestoneLength(reached.find(({ date }) => date === today)?.kind) },
  );
};

export const saveNote = (day, note) => (state) => {
  const stored = selectCheckInOn(state, day);
  return (
    stored && recordsChanged({ checkIns: { update: [{ ...stored, note: note.trim() || null }] } })
  );
};

/** Outcome: `tooLate` once the day is over. */
export const undoCheckIn =
  (day) =>
  (state, { today }) => {
    if (day !== today) return recordsChanged({}, { tooLate: true });
    const stored = selectCheckInOn(state, day);
    if (!stored) return undefined;
    return recordsChanged({
      checkIns: { remove: [stored] },
      achievements: { remove: selectStreakAchievements(state).filter(({ date }) => date === day) },
    });
  };
