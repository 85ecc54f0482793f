import type { Clock } from '../../src/adapters/clock';
import { Emitter } from './emitter';

export class FakeClock implements Clock {
  offsetMs = 0;
  readonly changes = new Emitter<void>();

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  /** Changes the device time without running JS timers. A negative `durationMs` sets it back. */
  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    this.changes.emit();
  }
}
