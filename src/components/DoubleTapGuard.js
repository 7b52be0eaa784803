import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBriefState } from './useBriefState';

const DOUBLE_TAP_MS = 300;
const REACH = 32;

const GuardContext = createContext(null);

/** Gives `guard(event)`, for a press that has just happened. */
export function useDoubleTapGuard() {
  const cover = useContext(GuardContext);
  return ({ nativeEvent: { pageX, pageY } }) => {
    // A press by keyboard or screen reader has no place.
    if (pageY) cover({ left: pageX, top: pageY });
  };
}

/**
 * Covers the place of a tap for a moment, so that the second half of a double tap cannot hit
 * whatever the first brought there: a new screen, the next row, or what lay under a sheet.
 */
export function DoubleTapGuard({ children }) {
  const [place, setPlace] = useBriefState(DOUBLE_TAP_MS);

  return (
    <GuardContext value={setPlace}>
      {children}
      {place && <View collapsable={false} style={[styles.cover, place]} />}
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
});
