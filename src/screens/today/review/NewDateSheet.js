import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useForm } from '../../../components/forms/useForm';
import { Sheet } from '../../../components/overlays/Sheet';
import { useCarefulDismiss } from '../../../components/overlays/useAsk';
import { Text } from '../../../components/Text';
import { checkGoal } from '../../../rules/validation';
import { reviseGoal } from '../../../store/actions/goals';
import { selectGoal } from '../../../store/goals';
import { selectToday } from '../../../store/today';
import { common } from '../../../strings/common';
import { reviewText } from '../../../strings/year';
import { TargetDateField } from '../../common/TargetDateField';
import { useCommit } from '../../common/useCommit';

/** Offers a target date for a goal that was just carried over. */
export function NewDateSheet({ goalId, close }) {
  const commit = useCommit();
  const today = useSelector(selectToday);
  const goal = useSelector((state) => selectGoal(state, goalId));
  const form = useForm({ targetDate: null, year: goal.year }, (values) =>
    checkGoal({ ...goal, ...values }, { today, stored: goal }),
  );

  async function save() {
    if (await form.submit((values) => commit(reviseGoal(goalId, values)))) close();
  }

  return (
    <Sheet
      title={reviewText.carriedOver(form.values.year)}
      onDismiss={useCarefulDismiss(form.isDirty, close)}
      footer={
        <>
          <Button label={common.save} disabled={!form.isDirty} onPress={save} />
          <Button kind="link" label={reviewText.notNow} onPress={close} />
        </>
      }
    >
      <Text tone="muted">{reviewText.newDateHint(goal.title)}</Text>
      <TargetDateField
        {...form.field('targetDate')}
        goalYear={form.values.year}
        onYear={form.field('year').onChange}
      />
    </Sheet>
  );
}
