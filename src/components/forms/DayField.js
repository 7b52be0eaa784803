import { View } from 'react-native';
import { useServices } from '../../services';
import { common } from '../../strings/common';
import { dates } from '../../strings/dates';
import { layout, themedStyles } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export function DayField({ label, value, today, error, clearable, onChange }) {
  const styles = useStyles();
  const { DayPicker } = useServices();
  return (
    <View>
      <Text aria-hidden variant="small" tone={error ? 'danger' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, error && styles.invalid]}>
        <DayPicker
          label={label}
          day={value}
          today={today}
          onPick={onChange}
          style={[layout.row, styles.face]}
        >
          <Text tone={value ? 'ink' : 'muted'} style={layout.fill}>
            {value ? dates.full(value) : common.noDate}
          </Text>
          <Icon name="calendar" />
        </DayPicker>
        {clearable && value && (
          <IconButton icon="close" label={common.clearDate} onPress={() => onChange(null)} />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: {
    alignSelf: 'flex-start',
    zIndex: 1,
    marginLeft: 11,
    marginBottom: -8,
    paddingHorizontal: 5,
    backgroundColor: colors.card,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  face: {
    flex: 1,
    minHeight: 52,
    paddingLeft: 15,
    paddingRight: 12,
    paddingVertical: 8,
    borderRadius: 12,
  },
}));
