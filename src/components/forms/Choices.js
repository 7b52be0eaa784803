import { View } from 'react-native';
import { layout, themedStyles, TOUCH_SIZE } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function Chip({ label, icon, chosen, style, ...rest }) {
  const styles = useStyles();
  const tone = chosen ? 'primary' : 'ink';
  return (
    <Touchable
      {...rest}
      label={label}
      style={[styles.choice, style ?? styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={chosen ? 'check' : icon} size="small" tone={tone} />}
      <Text variant={chosen ? 'label' : 'caption'} tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of several `options` (`{ value, label, icon }`), as chips or as one `segmented` bar. */
export function Choices({ label, options, value, segmented, onChange }) {
  const styles = useStyles();
  const segment = segmented ? { flexGrow: 1, minWidth: `${97 / options.length}%` } : undefined;
  return (
    <View role="radiogroup" aria-label={label} style={segmented ? styles.segments : layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          style={segment}
          chosen={option.value === value}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function Captioned({ caption, children }) {
  return (
    <View style={useStyles().captioned}>
      <Text variant="label" tone="muted">
        {caption}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  captioned: { gap: 6 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 11,
    backgroundColor: colors.card,
  },
  chip: { borderWidth: 1, borderColor: colors.faint, borderRadius: 12 },
  chosen: { backgroundColor: colors.primarySoft },
  // The ground shows through the gaps as dividers, also when large text wraps the bar.
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: 25,
    borderColor: colors.faint,
    backgroundColor: colors.faint,
    overflow: 'hidden',
  },
}));
