import type { PasscodeStorage } from '../../src/adapters/passcodeStorage';
import { MethodFaults } from './faults';

export class FakePasscodeStorage
  extends MethodFaults<keyof PasscodeStorage>
  implements PasscodeStorage
{
  /** Null is a missing entry. */
  hash: string | null = null;
  /** While true, `readHash` rejects. Replacing or deleting the entry ends it. */
  isUnreadable = false;

  async readHash(): Promise<string | null> {
    this.throwIfFailing('readHash');
    if (this.isUnreadable) {
      throw new Error('Simulated failure: the keystore entry is unreadable');
    }
    return this.hash;
  }

  async writeHash(hash: string): Promise<void> {
    this.throwIfFailing('writeHash');
    this.hash = hash;
    this.isUnreadable = false;
  }

  async deleteHash(): Promise<void> {
    this.throwIfFailing('deleteHash');
    this.hash = null;
    this.isUnreadable = false;
  }
}
