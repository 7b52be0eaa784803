import { useEffect, useState } from 'react';
import { Dimensions, Keyboard, View } from 'react-native';

const HIDDEN = Infinity;

// iOS gives no position under "Prefer Cross-Fade Transitions".
const topOf = ({ screenY, height }) => screenY || Dimensions.get('window').height - height;

function useKeyboardTop() {
  const [top, setTop] = useState(() => (Keyboard.isVisible() ? topOf(Keyboard.metrics()) : HIDDEN));
  useEffect(() => {
    // Android sends only the last two.
    const subscriptions = ['WillShow', 'WillHide', 'DidShow', 'DidHide'].map((moment) =>
      Keyboard.addListener(`keyboard${moment}`, (event) => {
        if (moment.startsWith('Will')) Keyboard.scheduleLayoutAnimation(event);
        setTop(moment.endsWith('Show') ? topOf(event.endCoordinates) : HIDDEN);
      }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return top;
}

/**
 * A view from the top of the window whose content ends above the keyboard, or above `bottomInset`.
 * React Native's KeyboardAvoidingView misses a keyboard that is already up when it mounts.
 */
export function AboveKeyboard({ bottomInset = 0, style, children }) {
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(height - useKeyboardTop(), bottomInset);
  return (
    <View
      testID="above-keyboard"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
