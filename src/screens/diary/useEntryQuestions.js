import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Question } from '../../components/overlays/Question';
import { useAsk } from '../../components/overlays/useAsk';
import { isBlank } from '../../rules/text';
import { selectEntryOn } from '../../store/diary';
import { selectToday } from '../../store/today';
import { dates } from '../../strings/dates';
import { entryText } from '../../strings/diary';
import { describeError, describeProblem } from '../../strings/problems';

/** What the diary editor asks before it moves, deletes or abandons any writing. */
export function useEntryQuestions(entry) {
  const store = useStore();
  const open = useOverlay();
  const { confirm, confirmDelete, confirmDiscard } = useAsk();

  async function settleEmptied() {
    const answer = await open(Question, {
      title: entryText.emptiedQuestion,
      message: entryText.emptiedHint,
      answers: [
        { label: entryText.deleteEmptied, kind: 'dangerLink', value: 'remove' },
        { label: entryText.keep, kind: 'primary', value: 'discard' },
      ],
    });
    return answer && entry[answer]();
  }

  async function mayLeave() {
    const { saved, error } = await entry.save();
    if (saved) return true;
    if (entry.stored && isBlank(entry.fields.body)) return settleEmptied();
    const cause = error
      ? describeError(error)
      : (describeProblem(entry.problems.date ?? entry.problems.body) ?? entryText.draftReopened);
    const whatStays = entry.stored
      ? `\n\n${entryText.savedTextStays(dates.full(entry.stored.date))}`
      : '';
    const isSure = await confirmDiscard(entryText.unsavedQuestion, cause + whatStays);
    // Broken storage must not trap anyone here, so they leave even if the draft stays behind.
    if (isSure) await entry.discard();
    return isSure;
  }

  async function changeDate(date) {
    const state = store.getState();
    const wouldMove =
      entry.wasStoredBefore && date <= selectToday(state) && !selectEntryOn(state, date);
    const mayMove = () =>
      confirm({
        title: entryText.moveQuestion,
        message: entryText.moveHint(dates.full(entry.stored.date), dates.full(date)),
        yes: entryText.move,
      });
    if (!wouldMove || (await mayMove())) entry.changeDate(date);
  }

  const remove = async () =>
    (await confirmDelete(entryText.deleteQuestion, entryText.deleteWarning)) && entry.remove();

  return { mayLeave, changeDate, remove };
}
