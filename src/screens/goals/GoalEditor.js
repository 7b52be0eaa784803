import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CATEGORY_OPTIONS } from '../../components/categories';
import { Captioned, Choices } from '../../components/forms/Choices';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { useAsk } from '../../components/overlays/useAsk';
import { Screen, ScrollBody } from '../../components/Screen';
import { yearOf } from '../../rules/days';
import { yearChoices } from '../../rules/goals';
import { checkGoal } from '../../rules/validation';
import { addGoal, reviseGoal } from '../../store/actions/goals';
import { selectGoal } from '../../store/goals';
import { selectToday } from '../../store/today';
import { common } from '../../strings/common';
import { editorText, goalsText } from '../../strings/goals';
import { layout } from '../../theme';
import { TargetDateField } from '../common/TargetDateField';
import { useCommit } from '../common/useCommit';
import { useLeaveGuard } from '../common/useLeaveGuard';

// A null year means the current one, also when New Year comes while the form is open.
const BLANK_GOAL = { title: '', description: '', category: 'Other', year: null, targetDate: null };

export function GoalEditor({ navigation, route }) {
  const commit = useCommit();
  const { confirmDiscard } = useAsk();
  const scroller = useRef(null);
  const today = useSelector(selectToday);
  const stored = useSelector((state) => route.params && selectGoal(state, route.params.goalId));
  const form = useForm(stored ?? BLANK_GOAL, (values) => checkGoal(values, { today, stored }));
  const liftGuard = useLeaveGuard(form.isDirty, confirmDiscard);
  const year = {
    value: form.values.year ?? yearOf(today),
    onChange: (value) =>
      form.field('year').onChange(!stored && value === yearOf(today) ? null : value),
  };
  const years = yearChoices(today, stored?.year).map((value) => ({ value, label: String(value) }));

  async function save() {
    // Save is always in view, and the field at fault may not be.
    const { title, description, targetDate } = form.problems;
    if (title || description) scroller.current.scrollTo({ y: 0, animated: false });
    else if (targetDate) scroller.current.scrollToEnd({ animated: false });
    const result = await form.submit((values) =>
      commit(stored ? reviseGoal(stored.id, values) : addGoal({ ...values, year: year.value })),
    );
    if (!result || !navigation.isFocused()) return;
    liftGuard();
    if (stored) navigation.goBack();
    else navigation.replace('GoalDetail', { goalId: result.goalId });
  }

  return (
    <Screen
      title={stored ? editorText.editTitle : editorText.newTitle}
      onBack={navigation.goBack}
      footer={<Button label={common.save} onPress={save} />}
    >
      <ScrollBody ref={scroller}>
        <Card style={layout.stack}>
          <TextField {...form.field('title')} label={editorText.title} autoFocus={!stored} />
          <TextField {...form.field('description')} label={editorText.description} lines={2} />
          <Captioned caption={goalsText.category}>
            <Choices
              {...form.field('category')}
              label={goalsText.category}
              options={CATEGORY_OPTIONS}
            />
          </Captioned>
          <Captioned caption={goalsText.year}>
            <Choices {...year} segmented label={goalsText.year} options={years} />
          </Captioned>
          <TargetDateField
            {...form.field('targetDate')}
            goalYear={year.value}
            onYear={year.onChange}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
