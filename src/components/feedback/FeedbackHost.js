import { createContext, startTransition, useContext, useMemo, useState } from 'react';
import { useServices } from '../../services';
import { spoken } from '../../strings/common';
import { describeError } from '../../strings/problems';
import { useLook } from '../../theme';
import { Confetti } from './Confetti';
import { Toast } from './Toast';

const FeedbackContext = createContext(null);

/** Gives `toast(message, { detail, action })`, `report(message, error)` and `celebrate(message)`. */
export const useFeedback = () => useContext(FeedbackContext);

export function FeedbackHost({ children }) {
  const { screenReader } = useServices();
  const { motion } = useLook();
  const [latest, setLatest] = useState({ count: 0 });
  const [celebrations, setCelebrations] = useState(0);

  const feedback = useMemo(() => {
    function toast(message, extras = {}) {
      // A transition, so that the change which the toast is about is drawn first.
      startTransition(() =>
        setLatest(({ count }) => ({ count: count + 1, content: { message, ...extras } })),
      );
      screenReader.announce(spoken(message, extras.detail));
    }
    return {
      toast,
      report: (message, error) =>
        toast(message, { icon: 'alert-circle-outline', detail: describeError(error) }),
      celebrate(message, extras) {
        toast(message, { icon: 'trophy', ...extras });
        setCelebrations((count) => count + 1);
      },
    };
  }, [screenReader]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {motion && celebrations > 0 && <Confetti key={`confetti ${celebrations}`} />}
      {latest.content && <Toast key={`toast ${latest.count}`} content={latest.content} />}
    </FeedbackContext>
  );
}
