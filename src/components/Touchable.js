import { useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useLook } from '../theme';
import { useDoubleTapGuard } from './DoubleTapGuard';

let lastPressed = { current: null };
const rememberPress = (ref) => (lastPressed = ref);

/** A ref to the control that was pressed last, so that a sheet can give the focus back to it. */
export const lastPressedControl = () => lastPressed;

/**
 * Anything that can be tapped. It cannot be made without a screen-reader `label`. A double tap
 * counts once, unless the control `repeats`.
 */
export function Touchable({ label, role = 'button', repeats, onPress, children, ...rest }) {
  if (label === undefined) throw new Error('A control needs a label');
  const ref = useRef(null);
  const guard = useDoubleTapGuard();

  function press(event) {
    if (!repeats) guard(event);
    rememberPress(ref);
    onPress();
  }

  return (
    <TouchableRipple
      {...rest}
      ref={ref}
      role={role}
      aria-label={label}
      borderless
      rippleColor={useLook().colors.pressed}
      onPress={press}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
