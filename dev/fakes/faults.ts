import { StorageFullError } from '../../src/domain/errors';

/** Makes the next call of a named method fail once. */
export class MethodFaults<MethodName extends string> {
  private readonly failingMethodNames = new Set<MethodName>();

  failNext(methodName: MethodName): void {
    this.failingMethodNames.add(methodName);
  }

  protected throwIfFailing(methodName: MethodName): void {
    if (this.failingMethodNames.delete(methodName)) {
      throw new Error(`Simulated failure of ${methodName}`);
    }
  }
}

/** Counts writes and makes chosen ones fail with `StorageFullError`. */
export class WriteFaults {
  /** Attempted writes, failed ones included. */
  writeCount = 0;
  /** While true, every write fails. */
  isFull = false;
  private failingWriteNumber: number | null = null;

  failNextWrite(): void {
    this.failNthWrite(1);
  }

  /** `writeNumber` counts from now; 1 is the next write. */
  failNthWrite(writeNumber: number): void {
    this.failingWriteNumber = this.writeCount + writeNumber;
  }

  clearWriteFaults(): void {
    this.isFull = false;
    this.failingWriteNumber = null;
  }

  protected countWrite(operation: string): void {
    this.writeCount += 1;
    if (this.isFull || this.writeCount === this.failingWriteNumber) {
      throw new StorageFullError(operation);
    }
  }
}
