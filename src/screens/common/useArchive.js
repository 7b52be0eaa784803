import { markGoalArchived, markGoalUnarchived } from '../../store/actions/goals';
import { goalsText } from '../../strings/goals';
import { useCommit } from './useCommit';
import { useUndoOffer } from './useUndoOffer';

export function useArchive(goal) {
  const commit = useCommit();
  const offerUndo = useUndoOffer();

  async function archive() {
    const { saved } = await commit(markGoalArchived(goal.id));
    if (saved)
      offerUndo(goalsText.archived, markGoalUnarchived(goal.id), { icon: 'archive-outline' });
  }

  return { archive, unarchive: () => commit(markGoalUnarchived(goal.id)) };
}
