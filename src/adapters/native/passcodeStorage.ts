import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { PasscodeStorage } from '../passcodeStorage';

const SERVICE = 'app.daybird.passcode';
const ACCOUNT = 'passcode';

export const passcodeStorage: PasscodeStorage = {
  async readHash() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials === false ? null : credentials.password;
  },
  async writeHash(hash) {
    const result = await setGenericPassword(ACCOUNT, hash, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`The keystore did not store the entry for ${SERVICE}`);
    }
  },
  async deleteHash() {
    await resetGenericPassword({ service: SERVICE });
  },
};
