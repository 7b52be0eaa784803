import { useMemo } from 'react';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { useAsk } from '../../components/overlays/useAsk';
import { markGoalComplete } from '../../store/actions/goals';
import { markStep } from '../../store/actions/steps';
import { detailText } from '../../strings/goals';
import { useCommit } from './useCommit';

/** Gives `complete()` with its celebration, and `tick(step, done)`, which offers it at the last step. */
export function useGoalProgress({ id, title }) {
  const commit = useCommit();
  const { celebrate } = useFeedback();
  const { confirm } = useAsk();

  return useMemo(() => {
    async function complete() {
      const { changed } = await commit(markGoalComplete(id));
      if (changed) celebrate(detailText.completed);
      return changed;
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
      const { changed, wasLastStep } = await commit(markStep(step, done));
      const completedGoal =
        changed && wasLastStep && (await offerToComplete()) && (await complete());
      return { changed, completedGoal };
    }

    return { complete, tick };
  }, [id, title, commit, celebrate, confirm]);
}
