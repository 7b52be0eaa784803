import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The toast library still uses React Native's own SafeAreaView.
const LIBRARY_WARNINGS = /SafeAreaView has been deprecated|InteractionManager has been deprecated/;

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  const complaints = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  expect(
    complaints.map((parts) => parts.join(' ')).filter((text) => !LIBRARY_WARNINGS.test(text)),
  ).toEqual([]);
});
