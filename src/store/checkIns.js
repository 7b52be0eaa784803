import { createSelector } from '@reduxjs/toolkit';
import { monthOf } from '../rules/days';
import { findRuns } from '../rules/streaks';
import { recordList } from './changes';
import { createLookup } from './views';

// { id, date: day (unique), note: string | null, createdAt }

export const checkInRecords = recordList('checkIns');

export const selectCheckInsOfMonth = createLookup('checkIns', ({ date }) => monthOf(date));

export const selectCheckInOn = (state, day) => state.checkIns.findLast(({ date }) => date === day);

export const selectCheckInDays = createSelector([(state) => state.checkIns], (checkIns) =>
  checkIns.map(({ date }) => date),
);

export const selectRuns = createSelector([selectCheckInDays], findRuns);
