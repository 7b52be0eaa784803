import { dataReplaced } from './changes';
import { makeId } from './ids';
import { STORED_LISTS } from './storage/layout';

const STORED_SLICES = [...STORED_LISTS, 'settings'];

/**
 * The one way that data changes. An action is `(state, { today, now, newId })` and gives one Redux
 * action, or nothing. `commit` runs it in its turn, dispatches, waits for the write, and puts the
 * previous state back if that fails. It resolves to `{ saved, changed, error, ...outcome }`.
 */
export function createCommit({ store, flush, enqueue, clock, refreshToday }) {
  async function apply(action, moment) {
    const before = store.getState();
    const change = await action(before, moment);
    if (change) store.dispatch(change);
    const after = store.getState();
    const changed = STORED_SLICES.some((slice) => after[slice] !== before[slice]);

    const error = changed && (await flush());
    if (!error) return { ...change?.meta, saved: true, changed };
    store.dispatch(dataReplaced(before));
    // The failed write may have landed all the same, and this one takes it back.
    await flush();
    return { ...change.meta, saved: false, error };
  }

  return function commit(action) {
    // Read at the tap, so that waiting in the queue cannot move an action to the next day.
    const now = clock.now();
    const moment = { today: refreshToday(), now, newId: () => makeId(now) };
    return enqueue(() => apply(action, moment)).catch((error) => ({ saved: false, error }));
  };
}
