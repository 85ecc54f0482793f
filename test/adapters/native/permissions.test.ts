import { request } from 'react-native-permissions';
import { permissions } from '../../../src/adapters/native/permissions';
import { setPlatform } from './support/platform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.mocked(request).mockReset();
});

test.each([
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
] as const)('on %s, %s requests %s', async (os, name, expectedPermission) => {
  setPlatform(os);
  await permissions.requestPermission(name);
  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each([
  ['android', 'camera'],
  ['android', 'photoLibrary'],
  ['ios', 'photoLibrary'],
] as const)('on %s, %s is granted with no dialog', async (os, name) => {
  setPlatform(os);
  expect(await permissions.requestPermission(name)).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('reports the result %s as %s', async (result, isGranted) => {
  jest.mocked(request).mockResolvedValue(result);
  expect(await permissions.requestPermission('microphone')).toBe(isGranted);
});
