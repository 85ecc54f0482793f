import type { TimerNotification } from '../../adapters/notificationScheduler';
import type { Repositories } from '../../database/repositories';
import type { TimerSound, WaitTimer } from '../../domain/types';
import { i18n } from '../../i18n';
import { getSpokenLabel } from '../../utils/getSpokenLabel';

type NotificationContent = Omit<TimerNotification, 'id' | 'timestamp'>;

export function getSoundContent(
  sound: TimerSound,
): Pick<TimerNotification, 'sound' | 'channelName'> {
  const soundName = i18n.t(`timerSound.names.${sound}`);
  return {
    sound,
    channelName: i18n.t('timer.channelName', { sound: soundName }),
  };
}

/** With several children the text names nothing, since any of them may see it. */
export async function readNotificationContent(
  { boards, items, profiles, settings }: Repositories,
  { boardId, stepItemId }: WaitTimer,
): Promise<NotificationContent> {
  const soundContent = getSoundContent((await settings.get()).timerSound);
  const board = await boards.findById(boardId);
  if (board === null || (await profiles.listAll()).length > 1) {
    return {
      ...soundContent,
      title: i18n.t('timer.neutralTitle'),
      body: i18n.t('timer.neutralNotification'),
    };
  }
  const step = (await items.listByBoard(boardId)).find(
    item => item.id === stepItemId,
  );
  return {
    ...soundContent,
    title: i18n.t('timer.timesUp'),
    body: step
      ? i18n.t('timer.namedStepFinished', { name: getSpokenLabel(step) })
      : i18n.t('timer.namedWaitingFinished', { name: board.name }),
  };
}
