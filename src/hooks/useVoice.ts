import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Playback } from '../services/audioService';
import { useCurrentProfile } from './queries/profileQueries';
import { useServices } from './useServices';

export type PlayVoice = (...audioIds: (string | null)[]) => void;

/**
 * Plays clips in a player, unless the child's voice setting is off. Leaving the
 * screen stops them.
 */
export function useVoice(): PlayVoice {
  const { audio } = useServices();
  const { isVoiceEnabled } = useCurrentProfile();
  const playback = useRef<Playback | null>(null);

  useFocusEffect(useCallback(() => () => playback.current?.stop(), []));

  return useCallback(
    (...audioIds) => {
      if (isVoiceEnabled) {
        playback.current = audio.playClips(audioIds);
      }
    },
    [audio, isVoiceEnabled],
  );
}
