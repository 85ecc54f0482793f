import type { AudioPlayer } from '../../src/adapters/audioPlayer';
import type { MediaSource } from '../../src/domain/types';
import { type FakeFileStorage, getFileName } from './fakeFileStorage';
import { MethodFaults } from './faults';
import type { FakeHost } from './host';

export class FakeAudioPlayer
  extends MethodFaults<'play'>
  implements AudioPlayer
{
  /** The file name of each sound that started, such as `chime.wav`. */
  readonly playedNames: string[] = [];
  private playback: { name: string; controller: AbortController } | null = null;

  constructor(
    private readonly host: FakeHost,
    private readonly fileStorage: FakeFileStorage,
  ) {
    super();
  }

  get playingName(): string | null {
    return this.playback?.name ?? null;
  }

  async play(source: MediaSource): Promise<'ended' | 'stopped'> {
    this.playback?.controller.abort();
    this.throwIfFailing('play');
    const media = this.fileStorage.readMedia(source);
    const name =
      source.kind === 'bundled'
        ? this.host.getAssetName(source.asset)
        : getFileName(source.path);
    const playback = { name, controller: new AbortController() };
    const { signal } = playback.controller;
    this.playback = playback;
    this.playedNames.push(name);
    try {
      return await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => resolve('stopped'));
        this.host.playSound(media, signal).then(() => resolve('ended'), reject);
      });
    } finally {
      if (this.playback === playback) {
        this.playback = null;
      }
    }
  }

  async stop(): Promise<void> {
    this.playback?.controller.abort();
  }
}
