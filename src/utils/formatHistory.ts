import { format } from 'date-fns/format';
import { getDayStart } from '../domain/feelingPeriods';
import type { FeelingEntry } from '../domain/types';
import { i18n } from '../i18n';
import { formatSize } from './feelingOptions';
import { getSpokenLabel } from './getSpokenLabel';

export function formatTime(time: number, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Such as "March 10". */
export function formatDate(time: number): string {
  return format(time, 'MMMM d');
}

/** Such as "Today, March 10" or "Monday, March 8", with the year when it is not this one. */
export function formatDay(dayStart: number, todayStart: number): string {
  if (dayStart === todayStart) {
    return i18n.t('history.today', { date: formatDate(dayStart) });
  }
  if (dayStart === getDayStart(todayStart, -1)) {
    return i18n.t('history.yesterday', { date: formatDate(dayStart) });
  }
  const isThisYear =
    new Date(dayStart).getFullYear() === new Date(todayStart).getFullYear();
  return format(dayStart, isThisYear ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy');
}

/** Such as "Angry, 4 of 5". */
export function formatEntryTitle({
  feelingLabel,
  feelingImageId,
  size,
  sizeLevels,
}: FeelingEntry): string {
  return formatSize({
    label: getSpokenLabel({ label: feelingLabel, imageId: feelingImageId }),
    size,
    sizeLevels,
  });
}
