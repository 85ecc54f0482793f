import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { passcodeStorage } from '../../../src/adapters/native/passcodeStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('reads the stored hash', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ password: 'hash' } as never);
  expect(await passcodeStorage.readHash()).toBe('hash');
});

test('reads a missing entry as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await passcodeStorage.readHash()).toBeNull();
});

test('rejects for an unreadable entry, which must not pass for a missing one', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('Decryption failed'));
  await expect(passcodeStorage.readHash()).rejects.toThrow('Decryption failed');
});

test('stores the hash for this device only, with no biometric prompt', async () => {
  await passcodeStorage.writeHash('hash');
  expect(setGenericPassword).toHaveBeenCalledWith('passcode', 'hash', {
    service: 'app.daybird.passcode',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keystore does not store the hash', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(passcodeStorage.writeHash('hash')).rejects.toThrow(
    'did not store',
  );
});
