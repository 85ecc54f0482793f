import { Platform } from 'react-native';

export function setPlatform(os: 'android' | 'ios') {
  Platform.OS = os;
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function createNativeError(message: string, code: string | number) {
  return Object.assign(new Error(message), { code });
}
