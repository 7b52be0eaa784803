import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { useOverlay } from '../components/overlays/OverlayHost';
import { Sheet } from '../components/overlays/Sheet';
import { Touchable } from '../components/Touchable';
import { utcDayOf, utcNoonOf } from '../rules/days';
import { common } from '../strings/common';
import { dates } from '../strings/dates';
import { useLook } from '../theme';

// The picker works in UTC, so neither the phone's zone nor Hermes's stale one can shift the day.
const pickerProps = (day, onPick) => ({
  mode: 'date',
  timeZoneName: 'UTC',
  value: new Date(utcNoonOf(day)),
  onValueChange: (_, date) => onPick(utcDayOf(date.getTime())),
});

// iOS reports every turn of the month wheel, and no tap on the day already shown, so the choice
// is taken only at "Done".
function InlinePickerSheet({ label, firstDay, close }) {
  const { colors, scheme } = useLook();
  const [day, setDay] = useState(firstDay);
  return (
    <Sheet
      title={label}
      onDismiss={close}
      footer={<Button label={common.done} onPress={() => close(day)} />}
    >
      <DateTimePicker
        {...pickerProps(day, setDay)}
        display="inline"
        accentColor={colors.primary}
        themeVariant={scheme}
        style={styles.inline}
      />
    </Sheet>
  );
}

/** Makes `children` a control that opens the system's date picker at `day`, or else at `today`. */
export function DayPicker({ label, day, today, onPick, style, children }) {
  const open = useOverlay();

  async function choose() {
    const firstDay = day ?? today;
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps(firstDay, onPick));
    const picked = await open(InlinePickerSheet, { label, firstDay });
    if (picked) onPick(picked);
  }

  return (
    <Touchable
      label={label}
      aria-valuetext={day ? dates.full(day) : common.noDate}
      onPress={choose}
      style={style}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
