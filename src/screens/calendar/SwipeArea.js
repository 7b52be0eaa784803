import { useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

const isSideways = ({ dx, dy }, distance) => Math.abs(dx) > Math.max(distance, Math.abs(dy));

/**
 * Calls `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. The calendar
 * library's own swipe needs its own header, and ignores a slow drag.
 */
export function SwipeArea({ onSwipe, children }) {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, drag) => isSideways(drag, 10),
        onPanResponderTerminationRequest: () => false, // Or the scroll view takes a slanted swipe.
        onPanResponderRelease: (_, drag) => isSideways(drag, 24) && onSwipe(-Math.sign(drag.dx)),
      }),
    [onSwipe],
  );
  return (
    <View {...panHandlers} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { userSelect: 'none' } });
