import { recordList } from './changes';

// { id (of the entry it is meant for), date, mood, body, linkedGoalIds }
// Diary text that could not be saved. There is at most one, and backups leave it out.

export const draftRecords = recordList('drafts');

export const selectDraft = (state) => state.drafts[0];
