import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { setTimeout } from 'node:timers/promises';

import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Gesture Handler asks for the UI runtime, which exists only on a phone.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

setUpTests();

// Importing Reanimated starts a 0 ms timer, which would outlive a test file that awaits no timer.
beforeAll(() => setTimeout(0));

// @gorhom/bottom-sheet passes dependency arrays meant for the web, and looks up native view
// handles, which the test renderer does not have.
const BOTTOM_SHEET_WARNINGS = /Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (!BOTTOM_SHEET_WARNINGS.test(String(message))) logWarning(message, ...values);
};
