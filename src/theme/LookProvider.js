import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { LookContext } from '.';
import { COLORS } from './colors';

function useReduceMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function LookProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const motion = !useReduceMotion();
  const look = useMemo(() => ({ scheme, colors: COLORS[scheme], motion }), [scheme, motion]);
  return (
    <LookContext value={look}>
      <PaperProvider>{children}</PaperProvider>
    </LookContext>
  );
}
