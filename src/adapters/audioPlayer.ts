import type { MediaSource } from '../domain/types';

export interface AudioPlayer {
  /**
   * Stops the current sound and plays `source`. Resolves with `ended` when it
   * played to its end, or `stopped` after `stop` or a later `play`. Rejects
   * when `source` cannot be played.
   */
  play(source: MediaSource): Promise<'ended' | 'stopped'>;
  stop(): Promise<void>;
}
