import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCarefulDismiss } from '../../../components/overlays/useAsk';
import { Text } from '../../../components/Text';
import { hasTimeLeft } from '../../../rules/goals';
import { splitStep, splitSteps, suggestSplit } from '../../../rules/split';
import { checkSplit } from '../../../rules/validation';
import { addSteps, removeSteps } from '../../../store/actions/steps';
import { selectToday } from '../../../store/today';
import { dates } from '../../../strings/dates';
import { splitText } from '../../../strings/goals';
import { layout, themedStyles } from '../../../theme';
import { useCommit } from '../../common/useCommit';
import { useUndoOffer } from '../../common/useUndoOffer';

function PreviewRow({ step, today }) {
  return (
    <View style={layout.spread}>
      <Text style={layout.shrink}>{step.title}</Text>
      {step.targetDate && (
        <Text variant="caption" tone="muted">
          {dates.long(step.targetDate, today)}
        </Text>
      )}
    </View>
  );
}

export function SplitSheet({ goal, close }) {
  const styles = useStyles();
  const commit = useCommit();
  const offerUndo = useUndoOffer();
  const today = useSelector(selectToday);
  const form = useForm(suggestSplit(goal.title, splitText.plainName), checkSplit);
  const split = { goal, today, name: form.values.name, count: Number(form.values.count) };

  async function add() {
    const result = await form.submit(() => commit(addSteps(goal.id, splitSteps(split))));
    if (!result) return;
    offerUndo(splitText.added(split.count), removeSteps(result.steps));
    close();
  }

  return (
    <Sheet
      title={splitText.title}
      onDismiss={useCarefulDismiss(form.isDirty, close)}
      footer={<Button label={splitText.add} onPress={add} />}
    >
      <TextField {...form.field('name')} label={splitText.name} selectTextOnFocus />
      <TextField
        {...form.field('count')}
        label={splitText.count}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Text variant="caption" tone="muted">
        {hasTimeLeft(goal, today) ? splitText.spreadHint : splitText.undatedHint}
      </Text>
      {form.isValid && (
        <View style={styles.preview}>
          <PreviewRow step={splitStep(split, 1)} today={today} />
          {split.count > 2 && (
            <Text variant="caption" tone="muted">
              {splitText.between(split.count - 2)}
            </Text>
          )}
          <PreviewRow step={splitStep(split, split.count)} today={today} />
        </View>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { gap: 2, padding: 14, borderRadius: 12, backgroundColor: colors.ground },
}));
