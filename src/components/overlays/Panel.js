import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services';
import { layout, themedStyles, useLook } from '../../theme';
import { useDoubleTapGuard } from '../DoubleTapGuard';
import { AboveKeyboard } from '../keyboard/AboveKeyboard';
import { Text } from '../Text';
import { LayerContext } from './OverlayHost';

const ARRIVAL = {
  animationName: {
    from: { transform: [{ translateY: 32 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

/** The title of a panel. It takes the focus, unless a field of the panel does. */
export function PanelTitle({ takesFocus = true, ...rest }) {
  const { screenReader } = useServices();
  const ref = useRef(null);
  useEffect(() => {
    if (takesFocus) screenReader.focus(ref.current);
  }, [screenReader, takesFocus]);
  return <Text {...rest} ref={ref} role="heading" aria-level={2} variant="title" />;
}

/** What sheets and dialogs share: the scrim, the back button, and giving the focus back. */
export function Panel({ title, onDismiss, placement, style, children }) {
  const styles = useStyles();
  const { motion } = useLook();
  const { top } = useSafeAreaInsets();
  const { backButton, screenReader } = useServices();
  const { opener } = useContext(LayerContext);
  const guard = useDoubleTapGuard();

  const onBack = useEffectEvent(() => onDismiss?.());
  useEffect(() => backButton.capture(() => onBack()), [backButton]);

  useEffect(
    () =>
      function giveFocusBack() {
        if (opener.current) screenReader.focus(opener.current);
      },
    [opener, screenReader],
  );

  return (
    <AboveKeyboard style={styles.scrim}>
      <View style={[layout.fill, placement, { paddingTop: top + 12 }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => {
            guard(event);
            onDismiss?.();
          }}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onDismiss?.()}
          style={[styles.panel, style, motion && ARRIVAL]}
        >
          {children}
        </Animated.View>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.card },
}));
