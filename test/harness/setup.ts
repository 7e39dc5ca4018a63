import '@shopify/flash-list/jestSetup';
import {cleanup, configure} from '@testing-library/react-native';
import {runCleanups} from './cleanups';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 15_000});

// The app updates itself from a real server, at moments that no test can wrap in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  await runCleanups();
});

// The drawer and the modal libraries read this deprecated API, which warns once in every test file.
const {warn} = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};
