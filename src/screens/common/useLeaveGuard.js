import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded`, any way of leaving the screen first awaits `mayLeave()`. Gives a function that
 * lifts the guard, for when the screen has done its job.
 */
export function useLeaveGuard(isGuarded, mayLeave) {
  const navigation = useNavigation();
  const isLifted = useRef(false);
  const isDeciding = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isDeciding.current) return;
    isDeciding.current = true;
    const isAllowed = isLifted.current || (await mayLeave());
    isDeciding.current = false;
    if (isAllowed) navigation.dispatch(data.action);
  });

  return function liftGuard() {
    isLifted.current = true;
  };
}
