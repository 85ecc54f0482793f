import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 600;

/**
 * Runs a library call that presents a view controller. On iOS such a call
 * settles while the controller is still being dismissed, and React Native's
 * `Modal` drops a present or dismiss made in that time, so this waits it out.
 */
export async function runModalController<Result>(
  presentController: () => Promise<Result>,
): Promise<Result> {
  try {
    return await presentController();
  } finally {
    if (Platform.OS === 'ios') {
      await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
    }
  }
}
