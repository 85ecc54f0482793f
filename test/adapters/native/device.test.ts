import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Vibration } from 'react-native';
import { device, VIBRATION_PATTERN } from '../../../src/adapters/native/device';
import { setPlatform } from './support/platform';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({}));

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('passes on keep-awake %s', (isEnabled, expectedFunction) => {
  jest.clearAllMocks();
  device.setKeepAwake(isEnabled);
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', VIBRATION_PATTERN],
  ['ios', undefined],
] as const)('vibrates on %s with the pattern %j', (os, expectedPattern) => {
  setPlatform(os);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  device.vibrate();
  expect(vibrate).toHaveBeenLastCalledWith(expectedPattern);
});
