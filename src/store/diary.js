import { monthOf } from '../rules/days';
import { byDateNewestFirst } from '../rules/order';
import { recordList } from './changes';
import { createLookup, createSortedView } from './views';

// { id, date: day (unique), mood: 1–5 | null, body, linkedGoalIds, createdAt, updatedAt }

export const diaryRecords = recordList('diary');

export const selectDiaryNewestFirst = createSortedView('diary', byDateNewestFirst);

export const selectEntriesOfMonth = createLookup('diary', ({ date }) => monthOf(date));

export const selectEntryOn = (state, day) =>
  selectEntriesOfMonth(state, monthOf(day)).find(({ date }) => date === day);

export const selectIsDayTaken = (state, day, ownId) =>
  (selectEntryOn(state, day)?.id ?? ownId) !== ownId;

const withId = createLookup('diary', (entry) => entry.id);
export const selectEntry = (state, id) => withId(state, id)[0];
