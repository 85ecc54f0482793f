import { configureGlobal } from 'fast-check';
import { assertNoConsoleErrors, captureConsoleErrors } from './consoleErrors';
import { setTimeZone } from './time';

jest.mock('zustand', () => require('./zustandMock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('lottie-react-native', () => require('./lottieMock'));

configureGlobal({ seed: 20270310 });

beforeEach(captureConsoleErrors);

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('UTC');
  assertNoConsoleErrors();
});
