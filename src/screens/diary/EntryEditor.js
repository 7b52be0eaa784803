import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/forms/DayField';
import { FieldError } from '../../components/forms/FieldError';
import { TextField } from '../../components/forms/TextField';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectDraft } from '../../store/drafts';
import { selectToday } from '../../store/today';
import { common } from '../../strings/common';
import { entryText } from '../../strings/diary';
import { describeError, describeProblem } from '../../strings/problems';
import { GRID_TEXT_SCALE, layout } from '../../theme';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { LinkedGoals } from './LinkedGoals';
import { MoodChoice } from './MoodChoice';
import { useEntry } from './useEntry';
import { useEntryQuestions } from './useEntryQuestions';

export function EntryEditor({ navigation, route }) {
  const today = useSelector(selectToday);
  const hasDraft = useSelector((state) => Boolean(selectDraft(state)));
  const entry = useEntry(route.params);
  const { fields, problems, status, writeError, change } = entry;
  const questions = useEntryQuestions(entry);
  const liftGuard = useLeaveGuard(
    hasDraft || status === 'saving' || status === 'unsaved',
    questions.mayLeave,
  );

  async function remove() {
    if (!(await questions.remove())) return;
    liftGuard();
    navigation.goBack();
  }

  function openOther() {
    if (entry.isWritingSaved) liftGuard();
    navigation.replace('EntryEditor', { date: fields.date });
  }

  // A new entry is not scolded for being empty.
  const bodyProblem = entry.stored || !problems.body?.unfinished ? problems.body : undefined;
  const bodyError =
    describeProblem(bodyProblem) ?? (writeError ? describeError(writeError) : undefined);

  return (
    <Screen
      title={entryText.title}
      onBack={navigation.goBack}
      actions={
        <>
          <Text
            role="status"
            variant="caption"
            tone="onHeader"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={styles.status}
          >
            {entryText.statuses[status]}
          </Text>
          {entry.stored && (
            <IconButton
              icon="delete-outline"
              tone="onHeader"
              label={common.delete}
              onPress={remove}
            />
          )}
        </>
      }
      footer={
        (bodyError || entry.awaitsConsent) && (
          <>
            <FieldError message={bodyError} />
            {writeError && <Button label={common.tryAgain} onPress={entry.save} />}
            {entry.awaitsConsent && (
              <Button
                label={entryText.saveDraft}
                onPress={() => questions.changeDate(fields.date)}
              />
            )}
          </>
        )
      }
    >
      <ScrollBody>
        <Card style={layout.stack}>
          {entry.isStillDraft && (
            <Text variant="caption" tone="warning">
              {entryText.draftReopened}
            </Text>
          )}
          <DayField
            label={entryText.date}
            value={fields.date}
            today={today}
            error={describeProblem(problems.date)}
            onChange={questions.changeDate}
          />
          {problems.date?.code === 'dateTaken' && (
            <Button kind="tonal" label={entryText.openOther} onPress={openOther} />
          )}
          <MoodChoice mood={fields.mood} onChange={change} />
          <TextField
            label={entryText.body}
            lines={8}
            autoFocus={!entry.wasStoredBefore}
            value={fields.body}
            error={bodyError}
            errorElsewhere
            onChange={(body) => change({ body })}
          />
        </Card>
        <LinkedGoals ids={fields.linkedGoalIds} onChange={change} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { marginHorizontal: 10 } });
