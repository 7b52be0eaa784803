import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, layout, themedStyles, TOP_BAR_HEIGHT, TOUCH_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// Drawn through a portal because the toast library's own container swallows taps. Here they pass
// through everything but the action.
export function ToastCard({ message, detail, icon = 'check-circle', action, overTitle, onHide }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const marginTop = overTitle ? top - 4 : top + TOP_BAR_HEIGHT;

  function act() {
    onHide();
    action.onPress();
  }

  return (
    <Portal>
      <View style={[layout.column, styles.place, { marginTop }]}>
        <View role="alert" style={styles.toast}>
          <View style={[layout.row, styles.words]}>
            <Icon name={icon} size="medium" tone="card" />
            <View style={layout.fill}>
              <Text variant="label" tone="card" numberOfLines={4}>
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
              <Text variant="strong" tone="primarySoft">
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
  place: { padding: GUTTER, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    borderRadius: 14,
    backgroundColor: colors.ink,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  action: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 14,
  },
}));
