import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import type { TimerSound } from '../../domain/types';

/** A channel's sound is fixed at creation, so each sound has its own. */
export function getChannelId(sound: TimerSound): string {
  return `timer_${sound}`;
}

/** The user can lower a channel's importance, or set its sound to "None". */
async function isChannelMuted(channelId: string): Promise<boolean> {
  const channel = await notifee.getChannel(channelId);
  if (!channel) {
    return false;
  }
  const { importance = AndroidImportance.DEFAULT, soundURI } = channel;
  const isSoundMissing = !soundURI && channelId !== getChannelId('vibrate');
  return importance < AndroidImportance.DEFAULT || isSoundMissing;
}

/** False when the app's notifications, or those of `channelId`, are off or muted. */
export async function isSoundAllowed(
  { authorizationStatus, ios }: NotificationSettings,
  channelId?: string,
): Promise<boolean> {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    ios.sound !== IOSNotificationSetting.DISABLED &&
    !(channelId !== undefined && (await isChannelMuted(channelId)))
  );
}
