import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn() };
}
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The toast library and the stack navigator still use these.
const LIBRARY_WARNINGS = /(SafeAreaView|InteractionManager) has been deprecated/;

const complaints = [];
console.error = console.warn = (...parts) => complaints.push(parts.join(' '));

/** Gives what was logged so far. Whatever a test leaves here fails it. */
export const takeComplaints = () =>
  complaints.splice(0).filter((text) => !LIBRARY_WARNINGS.test(text));

afterEach(() => expect(takeComplaints()).toEqual([]));
