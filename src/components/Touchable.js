import { useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useLook } from '../theme';

let lastPressed = { current: null };
const rememberPress = (ref) => (lastPressed = ref);

/** A ref to the control that was pressed last, so that a sheet can give the focus back to it. */
export const lastPressedControl = () => lastPressed;

/** Anything that can be tapped. It cannot be made without a screen-reader `label`. */
export function Touchable({ label, role = 'button', onPress, children, ...rest }) {
  if (label === undefined) throw new Error('A control needs a label');
  const ref = useRef(null);
  return (
    <TouchableRipple
      {...rest}
      ref={ref}
      role={role}
      aria-label={label}
      borderless
      rippleColor={useLook().colors.pressed}
      onPress={() => {
        rememberPress(ref);
        onPress();
      }}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
