import { useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../components/forms/Choices';
import { DayField } from '../../components/forms/DayField';
import { yearOf } from '../../rules/days';
import { targetShortcuts } from '../../rules/goals';
import { selectToday } from '../../store/today';
import { editorText } from '../../strings/goals';
import { layout } from '../../theme';

/** A date picker with one-tap choices. `onYear` hears when a choice moves the goal to next year. */
export function TargetDateField({ goalYear, onYear, ...field }) {
  const today = useSelector(selectToday);

  const yearMove = useRef(null);

  function choose({ day, year }) {
    field.onChange(day);
    if (year && year !== goalYear) {
      yearMove.current = { from: goalYear, to: year };
      onYear?.(year);
    } else if (yearMove.current?.to === goalYear && (!day || yearOf(day) < goalYear)) {
      // The choice that moved the year is taken back, and so is the move.
      onYear(yearMove.current.from);
      yearMove.current = null;
    }
  }

  return (
    <View style={layout.stack}>
      <DayField
        {...field}
        label={editorText.targetDate}
        today={today}
        clearable
        onChange={(day) => choose({ day })}
      />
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
