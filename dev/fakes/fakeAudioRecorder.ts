import type {
  AudioRecorder,
  RecordingProgress,
} from '../../src/adapters/audioRecorder';
import type { TemporaryFile } from '../../src/domain/types';
import type { FakeClock } from './fakeClock';
import type { FakeFileStorage } from './fakeFileStorage';
import type { FakePermissions } from './fakePermissions';
import { MethodFaults } from './faults';
import { type FakeHost, SAMPLE_RECORDING_NAME } from './host';

const PROGRESS_INTERVAL_MS = 100;
const LEVEL_PERIOD_MS = 170;

/** Reports progress by the clock and always returns the sample recording. */
export class FakeAudioRecorder
  extends MethodFaults<'start' | 'stop'>
  implements AudioRecorder
{
  private startedAt: number | null = null;
  private interval: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly host: FakeHost,
    private readonly clock: FakeClock,
    private readonly fileStorage: FakeFileStorage,
    private readonly permissions: FakePermissions,
  ) {
    super();
  }

  get isRecording(): boolean {
    return this.startedAt !== null;
  }

  async start(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    this.throwIfFailing('start');
    if (this.isRecording || this.permissions.deniedNames.has('microphone')) {
      throw new Error('The microphone is in use or denied');
    }
    const startedAt = this.clock.getTime();
    this.startedAt = startedAt;
    this.interval = setInterval(() => {
      const elapsedMs = this.clock.getTime() - startedAt;
      onProgress({
        elapsedMs,
        level: 0.5 + 0.35 * Math.sin(elapsedMs / LEVEL_PERIOD_MS),
      });
    }, PROGRESS_INTERVAL_MS);
  }

  async stop(): Promise<TemporaryFile & { durationMs: number }> {
    if (this.startedAt === null) {
      throw new Error('stop was called with no recording in progress');
    }
    const durationMs = this.clock.getTime() - this.startedAt;
    this.releaseMicrophone();
    this.throwIfFailing('stop');
    const bytes = await this.host.readSample(SAMPLE_RECORDING_NAME);
    const path = await this.fileStorage.createCacheFile(
      SAMPLE_RECORDING_NAME,
      bytes,
    );
    return { path, mime: 'audio/mp4', durationMs };
  }

  releaseMicrophone(): void {
    clearInterval(this.interval);
    this.startedAt = null;
  }
}
