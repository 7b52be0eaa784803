import { StyleSheet, View } from 'react-native';
import { useIsFresh } from './useIsFresh';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, so the second half of a double tap cannot hit what just appeared. */
export function DoubleTapShield() {
  return useIsFresh(DOUBLE_TAP_MS) && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
