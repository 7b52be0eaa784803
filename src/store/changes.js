import { createAction } from '@reduxjs/toolkit';

// The optional `outcome` goes back to the screen that asked.
const withOutcome = (payload, outcome) => ({ payload, meta: outcome });

/** One user action, across any slices: `{ goals: { add, update, remove }, settings: { … } }`. */
export const recordsChanged = createAction('recordsChanged', withOutcome);

/** Swaps in all data at once. A slice that is left out becomes empty. */
export const dataReplaced = createAction('dataReplaced', withOutcome);

// Searches from the newest record, and on from each find: what changes together lies together.
function withUpdates(records, updates) {
  const next = records.slice();
  let place = records.length - 1;
  for (const record of updates) {
    place = nearestPlace(records, record.id, place);
    next[place] = record;
  }
  return next;
}

function nearestPlace(records, id, from) {
  for (let down = from, up = from + 1; down >= 0 || up < records.length; down -= 1, up += 1) {
    if (down >= 0 && records[down].id === id) return down;
    if (up < records.length && records[up].id === id) return up;
  }
  throw new Error(`No record has the id ${id}`);
}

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
    if (update.length > 0) next = withUpdates(next, update);
    return add.length > 0 ? next.concat(add) : next;
  };
