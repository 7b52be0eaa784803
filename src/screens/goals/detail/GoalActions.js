import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useFeedback } from '../../../components/feedback/FeedbackHost';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { useOverlay } from '../../../components/overlays/OverlayHost';
import { useAsk } from '../../../components/overlays/useAsk';
import { isArchived } from '../../../rules/goals';
import { removeGoal } from '../../../store/actions/goals';
import { selectSteps } from '../../../store/subGoals';
import { common } from '../../../strings/common';
import { detailText } from '../../../strings/goals';
import { useArchive } from '../../common/useArchive';
import { useCommit } from '../../common/useCommit';

/** Edit and More, in the top bar. */
export function GoalActions({ goal }) {
  const navigation = useNavigation();
  const store = useStore();
  const commit = useCommit();
  const open = useOverlay();
  const { confirmDelete } = useAsk();
  const { toast } = useFeedback();
  const { archive, unarchive } = useArchive(goal);

  async function remove() {
    const stepCount = selectSteps(store.getState(), goal.id).length;
    const isSure = await confirmDelete(
      detailText.deleteQuestion,
      detailText.deleteWarning(goal.title, stepCount),
    );
    if (!isSure || !(await commit(removeGoal(goal.id))).saved) return;
    toast(detailText.deleted, { icon: 'delete-outline' });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function showMore() {
    const options = [
      isArchived(goal)
        ? { title: detailText.unarchive, icon: 'archive-arrow-up-outline', run: unarchive }
        : { title: detailText.archive, icon: 'archive-outline', run: archive },
      { title: common.delete, icon: 'delete-outline', tone: 'danger', run: remove },
    ];
    (await open(MenuSheet, { title: goal.title, options }))?.run();
  }

  const edit = () => navigation.navigate('GoalEditor', { goalId: goal.id });
  return (
    <>
      <IconButton icon="pencil-outline" tone="onHeader" label={common.edit} onPress={edit} />
      <IconButton icon="dots-vertical" tone="onHeader" label={detailText.more} onPress={showMore} />
    </>
  );
}
