import { selectEntry, selectEntryOn } from '../../store/diary';
import { selectDraft } from '../../store/drafts';
import { makeId } from '../../store/ids';

const fieldsOf = ({ date, mood = null, body = '', linkedGoalIds = [] }) => ({
  date,
  mood,
  body,
  linkedGoalIds,
});

/** The draft, if it is about this day's entry: opening that day must not lose it. */
function draftFor(state, date) {
  const draft = selectDraft(state);
  const entry = selectEntryOn(state, date);
  return (entry ? draft?.id === entry.id : draft?.date === date) ? draft : undefined;
}

/** What the editor starts with: the entry's `id`, its `stored` fields if any, and the `fields` to show. */
export function findOpening(state, { date, draft = draftFor(state, date) }, clock) {
  const entry = draft ? selectEntry(state, draft.id) : selectEntryOn(state, date);
  const stored = entry && fieldsOf(entry);
  return {
    id: (draft ?? entry)?.id ?? makeId(clock.now()),
    isDraft: Boolean(draft),
    stored,
    fields: draft ? fieldsOf(draft) : (stored ?? fieldsOf({ date })),
  };
}
