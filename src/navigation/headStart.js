import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';

// Late enough to stay out of the way of the launch and the check-in.
const HEAD_START_AFTER_MS = 5000;

/** Mounts a costly tab before anyone asks for it. */
export function useHeadStart(navigation, tab) {
  useEffect(() => {
    const timer = setTimeout(() => navigation.preload(tab), HEAD_START_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, tab]);
}

/** Until its tab is first opened, this draws only in React's spare time, so no tap waits for it. */
export function InSpareTime({ children }) {
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setWasOpened(true);
  return <Activity mode={wasOpened ? 'visible' : 'hidden'}>{children}</Activity>;
}
