import { fault } from '../../rules/fault';
import { recordsChanged } from '../changes';
import { selectEntry, selectIsDayTaken } from '../diary';
import { selectGoal } from '../goals';

const withoutDraftOf = (state, id) => ({ remove: state.drafts.filter((draft) => draft.id === id) });

const contentOf = ({ date, mood, body, linkedGoalIds }) =>
  JSON.stringify([date, mood, body, linkedGoalIds]);

/** Adds or updates the entry with this id. It never takes the day of another entry. */
export const saveEntry =
  (id, { date, mood, body, linkedGoalIds }) =>
  (state, { now }) => {
    if (selectIsDayTaken(state, date, id)) throw fault('dateTaken');
    const stored = selectEntry(state, id);
    const entry = {
      id,
      date,
      mood,
      body,
      linkedGoalIds: linkedGoalIds.filter((goalId) => selectGoal(state, goalId)),
      createdAt: stored?.createdAt ?? now,
      updatedAt: now,
    };
    const isUnchanged = stored && contentOf(stored) === contentOf(entry);
    return recordsChanged({
      diary: isUnchanged ? {} : { [stored ? 'update' : 'add']: [entry] },
      drafts: withoutDraftOf(state, id),
    });
  };

export const removeEntry = (id) => (state) =>
  recordsChanged({ diary: { remove: [{ id }] }, drafts: withoutDraftOf(state, id) });

export const keepDraft = (id, fields) => (state) =>
  recordsChanged({ drafts: { remove: state.drafts, add: [{ id, ...fields }] } });

export const dropDraft = (id) => (state) => recordsChanged({ drafts: withoutDraftOf(state, id) });
