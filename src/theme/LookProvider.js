import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { LookContext } from '.';
import { COLORS } from './colors';
import { FONTS } from './type';

function toPaperTheme(scheme) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[scheme];
  return {
    ...base,
    roundness: 12,
    fonts: {
      ...base.fonts,
      bodyLarge: { ...base.fonts.bodyLarge, fontFamily: FONTS.regular, letterSpacing: 0 },
    },
    colors: {
      ...base.colors,
      primary: colors.primary,
      background: colors.card,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.danger,
    },
  };
}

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
  const paperTheme = useMemo(() => toPaperTheme(scheme), [scheme]);
  return (
    <LookContext value={look}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </LookContext>
  );
}
