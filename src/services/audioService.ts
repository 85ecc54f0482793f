import type { AudioPlayer } from '../adapters/audioPlayer';
import type { MediaSource } from '../domain/types';
import { logError, runDetached } from '../utils/logError';
import type { MediaService } from './mediaService';

export interface Playback {
  /** Resolves after the last sound or an interruption. Never rejects. */
  result: Promise<'ended' | 'stopped' | 'failed'>;
  /** Has no effect once another playback has started. */
  stop(): void;
}

/** Called as soon as `source` fails, before the next source plays. */
type SourceErrorListener = (source: MediaSource) => void;

/** One sound plays at a time: a new playback stops the previous one. */
export interface AudioService {
  /** Plays the clips in order and skips null ids. Ignored during an alert. */
  playClips(audioIds: readonly (string | null)[]): Playback;
  /** Has no effect on an alert. */
  stopClips(): void;
  /** Plays `sources` in order. `playClips` cannot interrupt them. */
  playAlert(
    sources: readonly MediaSource[],
    onError?: SourceErrorListener,
  ): Playback;
}

export function createAudioService(
  player: AudioPlayer,
  media: MediaService,
): AudioService {
  let current: { isAlert: boolean } | null = null;

  function stopPlayer(): void {
    current = null;
    runDetached('AudioPlayer.stop', player.stop());
  }

  function startPlayback(
    sources: readonly MediaSource[],
    isAlert: boolean,
    onError?: SourceErrorListener,
  ): Playback {
    const playback = { isAlert };
    current = playback;

    async function playSources(): Playback['result'] {
      let hasFailed = false;
      for (const source of sources) {
        try {
          await player.play(source);
        } catch (error) {
          hasFailed = true;
          logError('AudioPlayer.play', error);
          onError?.(source);
        }
        if (current !== playback) {
          return 'stopped';
        }
      }
      current = null;
      return hasFailed ? 'failed' : 'ended';
    }

    if (sources.length === 0) {
      stopPlayer();
    }
    return {
      result: playSources(),
      stop() {
        if (current === playback) {
          stopPlayer();
        }
      },
    };
  }

  return {
    playClips(audioIds) {
      if (current?.isAlert) {
        return { result: Promise.resolve('stopped'), stop: () => undefined };
      }
      const sources = audioIds.flatMap(
        audioId =>
          (audioId === null ? null : media.getSource('audio', audioId)) ?? [],
      );
      return startPlayback(sources, false);
    },
    stopClips() {
      if (current && !current.isAlert) {
        stopPlayer();
      }
    },
    playAlert: (sources, onError) => startPlayback(sources, true, onError),
  };
}
