import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { FieldError } from '../../components/forms/FieldError';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { Sheet } from '../../components/overlays/Sheet';
import { useAsk, useCarefulDismiss } from '../../components/overlays/useAsk';
import { isBlank } from '../../rules/text';
import { checkNote } from '../../rules/validation';
import { saveNote, undoCheckIn } from '../../store/actions/checkIns';
import { selectToday } from '../../store/today';
import { common } from '../../strings/common';
import { dates } from '../../strings/dates';
import { noteText } from '../../strings/today';
import { useCommit } from './useCommit';

export function NoteSheet({ checkIn, close }) {
  const commit = useCommit();
  const { confirm } = useAsk();
  const { toast } = useFeedback();
  const today = useSelector(selectToday);
  const form = useForm({ note: checkIn.note ?? '' }, (values) =>
    checkNote(values, { stored: checkIn }),
  );
  const noteField = form.field('note');

  async function save() {
    if (await form.submit(({ note }) => commit(saveNote(checkIn.date, note)))) close();
  }

  const mayLoseNote = () =>
    confirm({
      title: noteText.undoQuestion,
      message: noteText.undoWarning,
      yes: common.undo,
      kind: 'danger',
    });

  async function undo() {
    const hasNote = checkIn.note !== null || !isBlank(form.values.note);
    if (hasNote && !(await mayLoseNote())) return;
    const { saved, tooLate } = await commit(undoCheckIn(checkIn.date));
    if (tooLate) {
      toast(noteText.tooLate, { icon: 'alert-circle-outline' });
    } else if (saved) {
      toast(noteText.undone, { icon: 'undo' });
      close();
    }
  }

  return (
    <Sheet
      title={dates.withWeekday(checkIn.date, today)}
      startsInField
      onDismiss={useCarefulDismiss(form.isDirty, close)}
      footer={
        <>
          <FieldError message={noteField.error} />
          <Button label={common.save} onPress={save} />
          {checkIn.date === today && (
            <Button kind="link" icon="undo" label={noteText.undo} onPress={undo} />
          )}
        </>
      }
    >
      <TextField {...noteField} label={noteText.field} lines={3} errorElsewhere autoFocus />
    </Sheet>
  );
}
