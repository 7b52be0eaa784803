import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { problemText } from '../../strings/problems';

/** The store's `commit`, with a toast when the change could not be saved. */
export function useCommit() {
  const store = useStore();
  const { report, withdrawAction } = useFeedback();
  return useCallback(
    async (action, failureMessage = problemText.notSaved) => {
      const result = await store.commit(action);
      if (!result.saved) report(failureMessage, result.error);
      if (result.changed) withdrawAction();
      return result;
    },
    [store, report, withdrawAction],
  );
}
