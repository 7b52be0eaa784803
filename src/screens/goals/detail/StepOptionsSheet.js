import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { ListRow } from '../../../components/ListRow';
import { useOverlay } from '../../../components/overlays/OverlayHost';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAsk } from '../../../components/overlays/useAsk';
import { Text } from '../../../components/Text';
import { moveStep, removeSteps } from '../../../store/actions/steps';
import { selectSteps } from '../../../store/subGoals';
import { common } from '../../../strings/common';
import { stepText } from '../../../strings/goals';
import { EditStepSheet } from '../../common/StepSheets';
import { useCommit } from '../../common/useCommit';

/** Stays open while a step is moved, and moves it past the `folded` steps that are out of sight. */
export function StepOptionsSheet({ goal, step, folded, close }) {
  const commit = useCommit();
  const open = useOverlay();
  const { confirmDelete } = useAsk();
  const steps = useSelector((state) => selectSteps(state, goal.id));
  const isThisStep = ({ id }) => id === step.id;
  const place = stepText.place(steps.findIndex(isThisStep) + 1, steps.length);
  useAnnouncement(place);

  function moveBy(offset) {
    const shown = steps.filter(({ id }) => !folded.has(id));
    const neighbour = shown[shown.findIndex(isThisStep) + offset];
    return {
      repeats: true,
      disabled: !neighbour,
      onPress: () => commit(moveStep(step, neighbour)),
    };
  }

  function edit() {
    close();
    open(EditStepSheet, { goal, step });
  }

  async function remove() {
    if (!(await confirmDelete(stepText.deleteQuestion, stepText.deleteWarning(step.title)))) return;
    close();
    commit(removeSteps([step]));
  }

  return (
    <Sheet title={step.title} body="rows" onDismiss={close}>
      <Text variant="caption" tone="muted" style={styles.place}>
        {place}
      </Text>
      <ListRow icon="pencil-outline" title={common.edit} onPress={edit} />
      <ListRow icon="arrow-up" title={stepText.moveUp} {...moveBy(-1)} />
      <ListRow icon="arrow-down" title={stepText.moveDown} {...moveBy(1)} />
      <ListRow icon="delete-outline" tone="danger" title={common.delete} onPress={remove} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ place: { marginHorizontal: 14, marginBottom: 6 } });
