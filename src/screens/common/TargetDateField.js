import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/forms/Choices';
import { DayField } from '../../components/forms/DayField';
import { targetShortcuts } from '../../rules/goals';
import { selectToday } from '../../store/today';
import { editorText } from '../../strings/goals';
import { layout } from '../../theme';

/** A date picker with one-tap choices. `onYear` hears when a choice moves the goal to next year. */
export function TargetDateField({ goalYear, onYear, ...field }) {
  const today = useSelector(selectToday);

  function choose({ day, year }) {
    field.onChange(day);
    if (year) onYear?.(year);
  }

  return (
    <View style={layout.stack}>
      <DayField {...field} label={editorText.targetDate} today={today} clearable />
      <View style={layout.wrap}>
        {targetShortcuts(today, goalYear).map((shortcut) => (
          <Chip
            key={shortcut.name}
            label={editorText.shortcuts[shortcut.name](shortcut.day)}
            chosen={shortcut.day === field.value}
            onPress={() => choose(shortcut)}
          />
        ))}
      </View>
    </View>
  );
}
