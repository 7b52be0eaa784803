import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { Sheet } from '../../components/overlays/Sheet';
import { useCarefulDismiss } from '../../components/overlays/useAsk';
import { Text } from '../../components/Text';
import { isBlank } from '../../rules/text';
import { checkStep } from '../../rules/validation';
import { addSteps, reviseStep } from '../../store/actions/steps';
import { selectToday } from '../../store/today';
import { common } from '../../strings/common';
import { stepText } from '../../strings/goals';
import { layout } from '../../theme';
import { TargetDateField } from './TargetDateField';
import { useCommit } from './useCommit';

function useStepForm(stored) {
  const today = useSelector(selectToday);
  return useForm({ title: stored?.title ?? '', targetDate: stored?.targetDate ?? null }, (values) =>
    checkStep(values, { today, stored }),
  );
}

function StepFormSheet({ form, goal, titleRef, onSubmit, close, ...sheet }) {
  return (
    <Sheet {...sheet} startsInField onDismiss={useCarefulDismiss(form.isDirty, close)}>
      <TextField
        {...form.field('title')}
        ref={titleRef}
        label={stepText.field}
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={onSubmit}
      />
      <TargetDateField {...form.field('targetDate')} goalYear={goal.year} />
    </Sheet>
  );
}

/** Stays open after each step, ready for the next. */
export function AddStepSheet({ goal, close }) {
  const commit = useCommit();
  const form = useStepForm();
  const titleRef = useRef(null);
  const [count, setCount] = useState(0);
  const tally = count > 0 && stepText.added(count);
  useAnnouncement(tally);

  const add = () =>
    form.submit(async (values) => {
      const result = await commit(addSteps(goal.id, [values]));
      if (result.saved) {
        form.clear(values);
        setCount((current) => current + 1);
      }
      return result;
    });

  function addAndCarryOn() {
    titleRef.current.focus();
    add();
  }

  // Someone who types a title and taps Done means to keep it.
  async function finish() {
    if (isBlank(form.values.title) || (await add())) close();
  }

  const footer = (
    <>
      {tally && (
        <Text variant="caption" tone="success" style={layout.centeredText}>
          {tally}
        </Text>
      )}
      <View style={layout.wrap}>
        <Button kind="tonal" label={common.done} onPress={finish} style={layout.grow} />
        <Button label={stepText.add} onPress={addAndCarryOn} style={layout.grow} />
      </View>
    </>
  );
  return (
    <StepFormSheet
      title={stepText.addTitle}
      onSubmit={add}
      {...{ form, goal, titleRef, footer, close }}
    />
  );
}

export function EditStepSheet({ goal, step, close }) {
  const commit = useCommit();
  const form = useStepForm(step);
  async function save() {
    if (await form.submit((values) => commit(reviseStep(step, values)))) close();
  }
  const footer = <Button label={common.save} onPress={save} />;
  return (
    <StepFormSheet title={stepText.editTitle} onSubmit={save} {...{ form, goal, footer, close }} />
  );
}
