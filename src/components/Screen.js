import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../strings/common';
import { GRID_TEXT_SCALE, GUTTER, layout, themedStyles, TOP_BAR_HEIGHT } from '../theme';
import { IconButton } from './Button';
import { AboveKeyboard } from './keyboard/AboveKeyboard';
import { useTapInView } from './keyboard/useTapInView';
import { Text } from './Text';

function TopBar({ title, subtitle, onBack, actions }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[layout.column, styles.barContent]}>
        {onBack && (
          <IconButton icon="arrow-left" tone="onHeader" label={common.back} onPress={onBack} />
        )}
        <View style={[layout.fill, onBack ? styles.titleAfterBack : styles.title]}>
          <Text
            role="heading"
            variant="heading"
            tone="onHeader"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" tone="onHeaderMuted" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

/**
 * A top bar, the content, and a `footer` that stays in view above the keyboard. A screen `inTab`
 * leaves the bottom inset to the tab bar.
 */
export function Screen({ inTab, footer, children, ...bar }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <AboveKeyboard bottomInset={inTab ? 0 : bottom} style={styles.screen}>
      <TopBar {...bar} />
      <View style={[layout.fill, { paddingLeft: left, paddingRight: right }]}>
        {children}
        {footer && <View style={[layout.column, styles.footer]}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

export function ScrollBody({ ref, children }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current);
  return (
    <ScrollView
      {...useTapInView(scroller)}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, useStyles().body]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { backgroundColor: colors.header },
  barContent: { flexDirection: 'row', alignItems: 'center', minHeight: TOP_BAR_HEIGHT, padding: 4 },
  title: { paddingHorizontal: 14 },
  titleAfterBack: { paddingLeft: 4 },
  body: { padding: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
