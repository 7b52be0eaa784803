import { createContext, useContext, useMemo, useRef, useState } from 'react';
import Toasts from 'react-native-toast-notifications';
import { useServices } from '../../services';
import { spoken } from '../../strings/common';
import { describeError } from '../../strings/problems';
import { useLook } from '../../theme';
import { Confetti } from './Confetti';
import { ToastCard } from './ToastCard';

const GLANCE_MS = 3000;
const READING_MS = 7000;

const FeedbackContext = createContext(null);

/** Gives `toast(message, { detail, action })`, `report(message, error)` and `celebrate(message)`. */
export const useFeedback = () => useContext(FeedbackContext);

const drawToast = ({ open, message, data, onHide }) =>
  open && <ToastCard {...data} message={message} onHide={onHide} />;

export function FeedbackHost({ children }) {
  const { screenReader } = useServices();
  const { motion } = useLook();
  const toasts = useRef(null);
  const [celebrations, setCelebrations] = useState(0);

  const feedback = useMemo(() => {
    function toast(message, data = {}) {
      toasts.current?.hideAll();
      toasts.current?.show(message, {
        data,
        duration: data.detail || data.action ? READING_MS : GLANCE_MS,
      });
      screenReader.announce(spoken(message, data.detail));
    }
    return {
      toast,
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
      {motion && celebrations > 0 && <Confetti key={celebrations} />}
      <Toasts
        ref={toasts}
        placement="top"
        swipeEnabled={false}
        animationDuration={0}
        renderToast={drawToast}
      />
    </FeedbackContext>
  );
}
