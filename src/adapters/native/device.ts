import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform, Vibration } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';
import type { Device } from '../device';

/** Pause and vibration lengths in turn, in ms. Notifee refuses a zero. */
export const VIBRATION_PATTERN = [100, 400, 200, 400];

export const device: Device = {
  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
  vibrate() {
    // iOS has one fixed vibration, and would repeat it for each pattern value.
    Vibration.vibrate(Platform.OS === 'ios' ? undefined : VIBRATION_PATTERN);
  },
  uses24HourClock,
  getCountryCode: getCountry,
};
