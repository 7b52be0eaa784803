import { useFeedback } from '../../components/feedback/FeedbackHost';
import { markGoalArchived, markGoalUnarchived } from '../../store/actions/goals';
import { common } from '../../strings/common';
import { detailText } from '../../strings/goals';
import { useCommit } from './useCommit';

/** Gives `unarchive()`, and `archive()`, whose toast says where the goal went and can offer Undo. */
export function useArchive(goal) {
  const commit = useCommit();
  const { toast } = useFeedback();
  const unarchive = () => commit(markGoalUnarchived(goal.id));

  async function archive({ offersUndo } = {}) {
    const { saved } = await commit(markGoalArchived(goal.id));
    const action = offersUndo && { label: common.undo, onPress: unarchive };
    if (saved) toast(detailText.archived, { icon: 'archive-outline', action });
  }

  return { archive, unarchive };
}
