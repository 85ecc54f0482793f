import { i18n } from '../i18n';

const UNITS = ['hours', 'minutes', 'seconds'] as const;

function splitDuration(
  totalSeconds: number,
): Record<(typeof UNITS)[number], number> {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** A positive duration in words, such as "5 min" or "1 min 30 s". */
export function formatDuration(totalSeconds: number): string {
  const parts = splitDuration(totalSeconds);
  return UNITS.filter(unit => parts[unit] > 0)
    .map(unit => i18n.t(`duration.${unit}`, { value: parts[unit] }))
    .join(' ');
}

/** A duration as a clock shows it, such as "3:20" or "1:05:00". */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${minutes}:${padNumber(seconds)}`;
}
