import { useMemo } from 'react';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { useAsk } from '../../components/overlays/useAsk';
import { markGoalComplete, reopenGoal } from '../../store/actions/goals';
import { markStep } from '../../store/actions/steps';
import { detailText, stepText } from '../../strings/goals';
import { useCommit } from './useCommit';
import { useUndoOffer } from './useUndoOffer';

/** Gives `complete()`, `reopen()`, and `tick(step, done)`, which offers to complete at the last step. */
export function useGoalProgress({ id, title }) {
  const commit = useCommit();
  const { celebrate } = useFeedback();
  const { confirm } = useAsk();
  const offerUndo = useUndoOffer();

  return useMemo(() => {
    async function complete() {
      const { changed } = await commit(markGoalComplete(id));
      if (changed) celebrate(detailText.completed);
      return changed;
    }

    async function reopen() {
      const { changed, undo } = await commit(reopenGoal(id));
      if (changed && undo) offerUndo(detailText.reopened, undo);
    }

    const offerToComplete = () =>
      confirm({
        title: detailText.completeQuestion,
        message: detailText.completeHint(title),
        yes: detailText.complete,
        no: detailText.notYet,
        kind: 'success',
      });

    async function tick(step, done) {
      const { changed, wasLastStep, undo } = await commit(markStep(step, done));
      if (changed && undo) offerUndo(stepText.unticked, undo);
      const completedGoal =
        changed && wasLastStep && (await offerToComplete()) && (await complete());
      return { changed, completedGoal };
    }

    return { complete, reopen, tick };
  }, [id, title, commit, celebrate, confirm, offerUndo]);
}
