import { useRef } from 'react';

const ROOM_BELOW = 48;

/**
 * The props with which a scroll view keeps the tapped line of a tall field in sight when the
 * keyboard shrinks it. Neither platform scrolls to the cursor before the first keystroke.
 */
export function useTapInView(scroller) {
  const offset = useRef(0);
  const lastTap = useRef(null);

  function reveal() {
    const tap = lastTap.current;
    if (!tap?.target.isFocused?.()) return;
    lastTap.current = null;
    scroller.current.measureInWindow((_x, top, _width, height) => {
      const overlap = tap.y + ROOM_BELOW - (top + height);
      if (overlap > 0) scroller.current?.scrollTo({ y: tap.offset + overlap });
    });
  }

  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => (lastTap.current = null),
    onTouchStart({ target, nativeEvent }) {
      lastTap.current = { target, y: nativeEvent.touches[0].pageY, offset: offset.current };
    },
    onLayout: reveal,
  };
}
