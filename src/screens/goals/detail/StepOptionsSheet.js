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
import { common, dotted } from '../../../strings/common';
import { stepText } from '../../../strings/goals';
import { EditStepSheet } from '../../common/StepSheets';
import { useCommit } from '../../common/useCommit';

/** Stays open while a step is moved. A move goes to the next step that `isShown`. */
export function StepOptionsSheet({ goal, step, isShown, close }) {
  const commit = useCommit();
  const open = useOverlay();
  const { confirmDelete } = useAsk();
  const steps = useSelector((state) => selectSteps(state, goal.id));
  const isThisStep = ({ id }) => id === step.id;
  const index = steps.findIndex(isThisStep);
  // The sheet may hide the rows, so it names the neighbour.
  const place = dotted(
    stepText.place(index + 1, steps.length),
    index > 0 && stepText.after(steps[index - 1].title),
  );
  useAnnouncement(place);

  function moveBy(offset) {
    const shown = steps.filter(isShown);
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
      <Text variant="caption" tone="muted" numberOfLines={2} style={styles.place}>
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
