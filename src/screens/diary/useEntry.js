import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { isBlank } from '../../rules/text';
import { checkEntry, hasProblems } from '../../rules/validation';
import { useServices } from '../../services';
import { dropDraft, keepDraft, removeEntry, saveEntry } from '../../store/actions/diary';
import { selectIsDayTaken } from '../../store/diary';
import { selectToday } from '../../store/today';
import { useCommit } from '../common/useCommit';
import { findOpening } from './entryOpening';

const AUTOSAVE_MS = 1000;

const isEmpty = ({ mood, body, linkedGoalIds }) =>
  isBlank(body) && mood === null && linkedGoalIds.length === 0;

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
  const isDateTaken = useSelector((state) => selectIsDayTaken(state, fields.date, id));
  const problems = checkEntry(fields, {
    today: pickedOn,
    isDateTaken,
    stored,
    keptDates: [params.date, stored?.date],
  });

  const isSaved = shallowEqual(fields, stored);
  const isUntouched = !stored && isEmpty(fields);
  const isSettled = isSaved || isUntouched;
  const isWritingSaved = shallowEqual({ ...fields, date: stored?.date }, stored);

  // A reopened draft replaces stored words only once it is edited, and moves them only when asked.
  const [isConfirmed, setIsConfirmed] = useState(!opening.stored);
  const isStillDraft = opening.isDraft && stored === opening.stored;
  const isHeld =
    isStillDraft &&
    !isConfirmed &&
    (fields.body === opening.fields.body || fields.date !== stored.date);
  const canSave = !hasProblems(problems) && !isHeld;

  /** Resolves to `{ saved }`, which is true when nothing is left unsaved, and any write `error`. */
  async function save() {
    if (isAbandoned.current) return { saved: true };
    const turn = ++latestTurn.current;
    let result = { saved: isSettled };
    // Even if it looks saved: an earlier save of other text may still be on its way.
    if (canSave) {
      result = await commit(saveEntry(id, fields));
      setWriteError(result.error);
      if (result.saved) setStored(fields);
    }
    if (turn === latestTurn.current && !isAbandoned.current) {
      const needsDraft = !result.saved && !isBlank(fields.body) && !isWritingSaved;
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
  }, [fields, stored]);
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
  const pending = canSave && !writeError ? 'saving' : 'unsaved';
  return {
    fields,
    stored,
    problems,
    isWritingSaved,
    isStillDraft,
    awaitsConsent: isHeld && !hasProblems(problems),
    wasStoredBefore: Boolean(opening.stored),
    status: isSaved ? 'saved' : isUntouched ? 'untouched' : pending,
    writeError: !isSettled && writeError,
    change,
    changeDate(date) {
      setPickedOn(selectToday(store.getState()));
      setIsConfirmed(true);
      change({ date });
    },
    save,
    remove: () => abandonWith(removeEntry),
    discard: () => abandonWith(dropDraft),
  };
}
