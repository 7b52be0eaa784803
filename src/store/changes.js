import { createAction } from '@reduxjs/toolkit';

/**
 * One user action, across any slices: `{ goals: { add, update, remove }, settings: { … } }`.
 * The optional `outcome` goes back to the screen that asked.
 */
export const recordsChanged = createAction('recordsChanged', (changes, outcome) => ({
  payload: changes,
  meta: outcome,
}));

/** Swaps in all data at once. A slice that is left out becomes empty. */
export const dataReplaced = createAction('dataReplaced');

/** The reducer of a list of records. It avoids Immer, whose drafts are slow on long arrays. */
export const recordList =
  (list) =>
  (records = [], action) => {
    if (dataReplaced.match(action)) return action.payload[list] ?? [];
    if (!recordsChanged.match(action)) return records;

    const { add = [], update = [], remove = [] } = action.payload[list] ?? {};
    let next = records;
    if (remove.length > 0) {
      const removed = new Set(remove.map((record) => record.id));
      next = next.filter((record) => !removed.has(record.id));
    }
    if (update.length > 0) {
      const updated = new Map(update.map((record) => [record.id, record]));
      next = next.map((record) => updated.get(record.id) ?? record);
    }
    return add.length > 0 ? next.concat(add) : next;
  };
