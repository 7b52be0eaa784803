import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Calls `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. The calendar
 * library's own swipe needs its own header, and ignores a slow drag.
 */
export function SwipeArea({ onSwipe, children }) {
  const start = useRef({});

  function begin({ nativeEvent: { pageX, pageY } }) {
    start.current = { pageX, pageY };
    return false;
  }

  function directionOf({ nativeEvent: { pageX, pageY } }, leastDistance) {
    const across = start.current.pageX - pageX;
    const isSideways =
      Math.abs(across) > Math.max(leastDistance, Math.abs(start.current.pageY - pageY));
    return isSideways ? Math.sign(across) : 0;
  }

  function finish(event) {
    const direction = directionOf(event, 32);
    if (direction !== 0) onSwipe(direction);
  }

  return (
    <View
      onStartShouldSetResponderCapture={begin}
      onMoveShouldSetResponder={(event) => directionOf(event, 10) !== 0}
      // These two keep the scroll view from taking a slanted swipe.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderRelease={finish}
      style={styles.area}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { userSelect: 'none' } });
