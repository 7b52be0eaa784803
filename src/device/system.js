import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

export const clipboard = { copy: (text) => setStringAsync(text) };

export const screenReader = {
  // Queued, or iOS drops the message to read out the control that was just pressed.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  // Effects run before the native view is mounted, and an event for a missing view is dropped.
  focus(view) {
    const send = () => view.isConnected && AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    setTimeout(send, 100);
  },
};

export const backButton = {
  /** Gives Android's back button to `listener` until the returned function is called. */
  capture(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

/** The `system` and `model` that a support mail names. */
export function describeDevice() {
  const { Release, Manufacturer, Model, systemName, osVersion, interfaceIdiom } =
    Platform.constants;
  return Platform.OS === 'android'
    ? { system: `Android ${Release}`, model: `${Manufacturer} ${Model}` }
    : { system: `${systemName} ${osVersion}`, model: interfaceIdiom === 'pad' ? 'iPad' : 'iPhone' };
}
