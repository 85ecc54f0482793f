import type { TimerSound } from '../domain/types';

const TIMER_SOUND_ASSETS: Record<TimerSound, number | null> = {
  chime: require('./sounds/raw/timer_chime.wav'),
  marimba: require('./sounds/raw/timer_marimba.wav'),
  harp: require('./sounds/raw/timer_harp.wav'),
  bell: require('./sounds/raw/timer_bell.wav'),
  vibrate: null,
};

/** Returns the bundled file of `sound`, or null for `vibrate`. */
export function getTimerSoundAsset(sound: TimerSound): number | null {
  return TIMER_SOUND_ASSETS[sound];
}
