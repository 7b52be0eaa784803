import { useRef, useState } from 'react';
import { afterPaint } from './afterPaint';

/** The `{ busy, onPress }` of a button whose work takes a while and must not start twice. */
export function useTask(work) {
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function onPress() {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await afterPaint().then(work);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { busy, onPress };
}
