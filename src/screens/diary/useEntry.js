import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { isBlank } from '../../rules/text';
import { checkEntry, hasProblems } from '../../rules/validation';
import { useServices } from '../../services';
import { dropDraft, keepDraft, removeEntry, saveEntry } from '../../store/actions/diary';
import { selectEntry, selectEntryOn } from '../../store/diary';
import { selectDraft } from '../../store/drafts';
import { makeId } from '../../store/ids';
import { selectToday } from '../../store/today';
import { useCommit } from '../common/useCommit';

const AUTOSAVE_MS = 1000;

const fieldsOf = ({ date, mood = null, body = '', linkedGoalIds = [] }) => ({
  date,
  mood,
  body,
  linkedGoalIds,
});
const isEmpty = ({ mood, body, linkedGoalIds }) =>
  isBlank(body) && mood === null && linkedGoalIds.length === 0;

/** The draft, if it is about this day's entry: opening that day must not lose it. */
function draftFor(state, date) {
  const draft = selectDraft(state);
  const entry = selectEntryOn(state, date);
  return (entry ? draft?.id === entry.id : draft?.date === date) ? draft : undefined;
}

function findOpening(state, { date, draft = draftFor(state, date) }, clock) {
  const entry = draft ? selectEntry(state, draft.id) : selectEntryOn(state, date);
  const stored = entry && fieldsOf(entry);
  return {
    id: (draft ?? entry)?.id ?? makeId(clock.now()),
    isDraft: Boolean(draft),
    stored,
    fields: draft ? fieldsOf(draft) : (stored ?? fieldsOf({ date })),
  };
}

/**
 * The entry being written, for a `date` or from a `draft`. It saves itself after a pause and when
 * the app leaves the foreground. Text that cannot be saved is kept as the draft instead.
 */
export function useEntry(params) {
  const store = useStore();
  const commit = useCommit();
  const { clock } = useServices();
  const [opening] = useState(() => findOpening(store.getState(), params, clock));
  const { id } = opening;
  const [fields, setFields] = useState(opening.fields);
  const [stored, setStored] = useState(opening.stored);
  const [writeError, setWriteError] = useState(null);
  const isAbandoned = useRef(false);
  const latestTurn = useRef(0);

  // A date that was refused as lying ahead must not slip through at midnight, unasked.
  const [pickedOn, setPickedOn] = useState(() => selectToday(store.getState()));
  const isDateTaken = useSelector((state) => (selectEntryOn(state, fields.date)?.id ?? id) !== id);
  const problems = checkEntry(fields, {
    today: pickedOn,
    isDateTaken,
    stored,
    keptDates: [params.date, stored?.date],
  });

  const isSaved = shallowEqual(fields, stored);
  const isUntouched = !stored && isEmpty(fields);
  const isSettled = isSaved || isUntouched;

  /** Resolves to `{ saved }`, which is true when nothing is left unsaved, and any write `error`. */
  async function save() {
    if (isAbandoned.current) return { saved: true };
    const turn = ++latestTurn.current;
    let result = { saved: isSettled };
    // Even if it looks saved: an earlier save of other text may still be on its way.
    if (!hasProblems(problems)) {
      result = await commit(saveEntry(id, fields));
      setWriteError(result.error);
      if (result.saved) setStored(fields);
    }
    if (turn === latestTurn.current && !isAbandoned.current) {
      const needsDraft = !result.saved && !isBlank(fields.body);
      await store.commit(needsDraft ? keepDraft(id, fields) : dropDraft(id));
    }
    return result;
  }

  /** Commits an action that ends this entry's editing, after which nothing more is saved. */
  async function abandonWith(action) {
    isAbandoned.current = true;
    isAbandoned.current = (await commit(action(id))).saved;
    return isAbandoned.current;
  }

  const autosave = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => autosave(), AUTOSAVE_MS);
    return () => clearTimeout(timer);
  }, [fields, isSaved]);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && autosave(),
    );
    return () => {
      subscription.remove();
      autosave(); // For words typed while the screen closed, or just before it crashed.
    };
  }, []);

  const change = useCallback((changes) => setFields((current) => ({ ...current, ...changes })), []);
  const pending = hasProblems(problems) || writeError ? 'unsaved' : 'saving';
  return {
    fields,
    stored,
    problems,
    cameFromDraft: opening.isDraft,
    wasStoredBefore: Boolean(opening.stored),
    status: isSaved ? 'saved' : isUntouched ? 'untouched' : pending,
    writeError: !isSettled && writeError,
    change,
    changeDate(date) {
      setPickedOn(selectToday(store.getState()));
      change({ date });
    },
    save,
    remove: () => abandonWith(removeEntry),
    discard: () => abandonWith(dropDraft),
  };
}
