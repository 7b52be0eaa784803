import { createContext, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout, themedStyles, TOP_BAR_HEIGHT, TOUCH_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LARGEST_SCALE_IN_BAR = 1.2;

export const BarHasButtons = createContext(false);

// Drawn through a portal because the toast library's own container swallows taps. Here they pass
// through everything but the action.
export function ToastCard({ message, detail, icon = 'check-circle', action, onHide }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // A brief toast takes the place of the screen's title, where it hides no control and no result.
  // One with an action always does, because anywhere else the action could lie over a control.
  const isBrief = Boolean(action) || (!detail && fontScale <= LARGEST_SCALE_IN_BAR);
  const scaling = isBrief && { maxFontSizeMultiplier: LARGEST_SCALE_IN_BAR };
  const isNarrow = useContext(BarHasButtons) && isBrief;
  const place = isBrief ? isNarrow && styles.betweenButtons : styles.belowBar;

  function act() {
    onHide();
    action.onPress();
  }

  return (
    <Portal>
      <View style={[layout.column, styles.place, place, { marginTop: top }]}>
        <View role="alert" style={styles.toast}>
          <View style={[layout.row, styles.words, action && styles.beforeAction]}>
            {!(isNarrow && action) && <Icon name={icon} size="medium" tone="card" />}
            <View style={layout.fill}>
              <Text {...scaling} variant="label" tone="card" numberOfLines={action ? 2 : 4}>
                {message}
              </Text>
              {detail ? (
                <Text variant="caption" tone="card" numberOfLines={8}>
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
          {action && (
            <Touchable label={action.label} onPress={act} style={styles.action}>
              <Text {...scaling} variant="strong" tone="primarySoft">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { paddingHorizontal: GUTTER, paddingTop: 8, pointerEvents: 'box-none' },
  betweenButtons: { paddingLeft: TOUCH_SIZE, paddingRight: 2 * TOUCH_SIZE + 4 },
  belowBar: { paddingTop: TOP_BAR_HEIGHT + GUTTER },
  toast: {
    flexDirection: 'row',
    borderRadius: 14,
    backgroundColor: colors.ink,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
  beforeAction: { paddingRight: 0 },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 14,
  },
}));
