import { createContext, startTransition, useContext, useMemo, useState } from 'react';
import { useServices } from '../../services';
import { spoken } from '../../strings/common';
import { describeError } from '../../strings/problems';
import { useLook } from '../../theme';
import { Confetti } from './Confetti';
import { Toast } from './Toast';
import { BarHasButtons } from './ToastCard';

const FeedbackContext = createContext(null);

/** Gives `toast(message, { detail, action })`, `report(message, error)` and `celebrate(message)`. */
export const useFeedback = () => useContext(FeedbackContext);

export function FeedbackHost({ children }) {
  const { screenReader } = useServices();
  const { motion } = useLook();
  const [latest, setLatest] = useState({ count: 0 });
  const [celebrations, setCelebrations] = useState(0);
  const [barHasButtons, setBarHasButtons] = useState(false);

  const feedback = useMemo(() => {
    function toast(message, extras = {}) {
      // A transition, so that the change which the toast is about is drawn first.
      startTransition(() =>
        setLatest(({ count }) => ({ count: count + 1, content: { message, ...extras } })),
      );
      screenReader.announce(spoken(message, extras.detail));
    }
    // An Undo is about the last change, as its screen shows it. Any later, it would do harm unseen.
    const withdrawAction = () =>
      setLatest((shown) => (shown.content?.action ? { count: shown.count } : shown));
    return {
      toast,
      withdrawAction,
      screenChanged({ isStacked }) {
        withdrawAction();
        setBarHasButtons(isStacked);
      },
      report: (message, error) =>
        toast(message, { icon: 'alert-circle-outline', detail: describeError(error) }),
      celebrate(message) {
        toast(message, { icon: 'trophy' });
        setCelebrations((count) => count + 1);
      },
    };
  }, [screenReader]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {motion && celebrations > 0 && <Confetti key={`confetti ${celebrations}`} />}
      <BarHasButtons value={barHasButtons}>
        {latest.content && <Toast key={`toast ${latest.count}`} content={latest.content} />}
      </BarHasButtons>
    </FeedbackContext>
  );
}
