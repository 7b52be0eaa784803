import { useMemo } from 'react';
import { common } from '../../strings/common';
import { useOverlay } from './OverlayHost';
import { PleaseWait } from './PleaseWait';
import { Question } from './Question';

/** The standard dialogs. Those that ask resolve to true only on a yes. */
export function useAsk() {
  const open = useOverlay();
  return useMemo(() => {
    const confirm = ({ yes, no = common.cancel, kind = 'primary', ...question }) =>
      open(Question, { ...question, answers: [{ label: no }, { label: yes, kind, value: true }] });
    return {
      confirm,
      confirmDelete: (title, message) =>
        confirm({ title, message, yes: common.delete, kind: 'danger' }),
      confirmDiscard: (title = common.discardQuestion, message = common.discardWarning) =>
        confirm({ title, message, yes: common.discard, no: common.keepEditing, kind: 'danger' }),
      tell: (title, message) => open(Question, { title, message, answers: [{ label: common.ok }] }),
      waitFor: (title, task) => open(PleaseWait, { title, task }),
    };
  }, [open]);
}

/** Gives a sheet's `onDismiss`, which asks first while its form `isDirty`. */
export function useCarefulDismiss(isDirty, close) {
  const { confirmDiscard } = useAsk();
  return async () => {
    if (!isDirty || (await confirmDiscard())) close();
  };
}
