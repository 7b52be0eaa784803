import { useCallback } from 'react';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { common } from '../../strings/common';
import { useCommit } from './useCommit';

/** Gives `offerUndo(message, undo)`: a toast whose Undo commits the action `undo`. */
export function useUndoOffer() {
  const commit = useCommit();
  const { toast } = useFeedback();
  return useCallback(
    (message, undo, extras) =>
      toast(message, { ...extras, action: { label: common.undo, onPress: () => commit(undo) } }),
    [commit, toast],
  );
}
