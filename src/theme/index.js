import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from './colors';

export const TOUCH_SIZE = 48;
export const TOP_BAR_HEIGHT = 68;
export const CARD_RADIUS = 16;
export const GUTTER = 12;

/** How far text may grow inside a fixed grid. */
export const GRID_TEXT_SCALE = 1.3;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  stack: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});

export const LookContext = createContext(null);

/** `{ scheme, colors, motion }`, where `motion` is false under the reduce-motion setting. */
export const useLook = () => useContext(LookContext);

/** Gives a hook for a style sheet that depends on the colours. Each scheme's sheet is made once. */
export function themedStyles(describe) {
  const sheets = {};
  const sheetFor = (scheme) => (sheets[scheme] ??= StyleSheet.create(describe(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useLook().scheme);
  };
}
