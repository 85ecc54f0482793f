import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Keeps the display on while `isEnabled` is true and the caller's screen has focus. */
export function useKeepAwake(isEnabled: boolean): void {
  const { device } = useServices().adapters;
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }, [device, isEnabled]),
  );
}
