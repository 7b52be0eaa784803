import { View } from 'react-native';
import { isDay } from '../../src/rules/days';

const INVISIBLE_COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
  padding: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's date picker, laid invisibly over the field that the app draws. */
export function DateInput({ label, day, onPick, style, children }) {
  return (
    <View style={style}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={day ?? ''}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => isDay(target.value) && onPick(target.value)}
        style={INVISIBLE_COVER}
      />
    </View>
  );
}
