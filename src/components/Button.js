import { ActivityIndicator } from 'react-native';
import { layout, themedStyles, TOUCH_SIZE, useLook } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onFill',
  success: 'onFill',
  danger: 'onFill',
  tonal: 'primary',
  achieved: 'success',
  link: 'primary',
  dangerLink: 'danger',
};

/** Unlike Paper's own Button, this one wraps its label, so large text is never cut off. */
export function Button({ label, icon, kind = 'primary', busy, disabled, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useLook();
  const tone = TONES[kind];
  const isLink = !styles[kind];
  return (
    <Touchable
      {...rest}
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        !isLink && styles.filled,
        styles[kind],
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size="medium" tone={tone} />}
      <Text variant={isLink ? 'label' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, tone, style, ...rest }) {
  return (
    <Touchable {...rest} style={[layout.centered, useStyles().round, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: 64,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    paddingVertical: 8,
    borderRadius: 26,
  },
  filled: { minHeight: 50, paddingHorizontal: 18, gap: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  success: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
  tonal: { backgroundColor: colors.primarySoft },
  achieved: { backgroundColor: colors.successSoft },
  disabled: { opacity: 0.4 },
  round: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 },
}));
