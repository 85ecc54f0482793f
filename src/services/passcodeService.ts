import { Mutex } from 'async-mutex';
import { compareSync, hashSync } from 'bcryptjs';
import {
  addFailedAttempt,
  alignWithClock,
  type AttemptState,
  CLEARED_ATTEMPT_STATE,
  type Digit,
  type EntryStatus,
  getEntryStatus,
  pickChallengeDigits,
  setFailedAttemptCount,
} from '../domain/lockPolicy';
import { logError } from '../utils/logError';
import { createAttemptMarkers } from './attemptMarkers';
import type { CoreServices } from './coreServices';

/**
 * Cost 10 takes about 2 s on Hermes. With 10,000 possible codes, the keystore
 * and the block are the protection, not the cost.
 */
const BCRYPT_COST = 6;

/** What the keypad asks for. */
export type Challenge =
  | { kind: 'passcode' }
  | { kind: 'words'; digits: Digit[]; isPasscodeMissing: boolean }
  | { kind: 'unreadable' };

/** `unchecked`: entry is blocked, or the keystore entry could not be read. */
export type Verification = 'accepted' | 'rejected' | 'unchecked';

export interface PasscodeService {
  createChallenge(): Promise<Challenge>;
  getEntryStatus(): Promise<EntryStatus>;
  verifyCode(challenge: Challenge, code: string): Promise<Verification>;
  /** Turns the passcode on, or replaces it. */
  setPasscode(code: string): Promise<void>;
  disablePasscode(): Promise<void>;
  /** A second request does not restart the delay. */
  requestReset(): Promise<void>;
}

export function createPasscodeService({
  adapters: { clock, fileStorage, passcodeStorage },
  settings,
}: CoreServices): PasscodeService {
  const mutex = new Mutex();
  const markers = createAttemptMarkers(fileStorage);
  /** Takes the place of the stored state while storage refuses writes. */
  let unsavedState: AttemptState | null = null;
  let previousTime: number | undefined;

  async function saveState(state: AttemptState): Promise<void> {
    await settings.updateSettings(state);
    unsavedState = null;
  }

  async function saveOrRetainState(state: AttemptState): Promise<void> {
    try {
      await saveState(state);
    } catch (error) {
      unsavedState = state;
      logError('saveState', error);
    }
  }

  /** The markers hold a count only while the database does not. */
  function syncMarkers(): Promise<void> {
    return unsavedState === null
      ? markers.resetCount()
      : markers.raiseCount(unsavedState.failedAttemptCount);
  }

  async function loadState(): Promise<{ state: AttemptState; now: number }> {
    const { failedAttemptCount, blockedAt, resetRequestedAt } =
      unsavedState ?? (await settings.getSettings());
    // Holds the attempts that an earlier process could not save.
    const markedCount =
      previousTime === undefined ? await markers.readCount() : 0;
    const now = clock.getTime();
    const alignedState = alignWithClock(
      { failedAttemptCount, blockedAt, resetRequestedAt },
      now,
      previousTime,
    );
    previousTime = now;
    const state =
      markedCount > alignedState.failedAttemptCount
        ? setFailedAttemptCount(alignedState, markedCount, now)
        : alignedState;
    if (
      state.failedAttemptCount !== failedAttemptCount ||
      state.blockedAt !== blockedAt ||
      state.resetRequestedAt !== resetRequestedAt
    ) {
      await saveOrRetainState(state);
      await syncMarkers();
    }
    return { state, now };
  }

  /** Null when the entry is missing, undefined when it is unreadable. */
  async function readHash(): Promise<string | null | undefined> {
    try {
      return await passcodeStorage.readHash();
    } catch (error) {
      logError('readHash', error);
      return undefined;
    }
  }

  async function createChallenge(): Promise<Challenge> {
    const { passcodeEnabled } = await settings.getSettings();
    // In child mode no `setPasscode` has created them.
    await markers.ensureFiles();
    // The iOS keychain outlives an uninstall, so an entry alone means nothing.
    const hash = passcodeEnabled ? await readHash() : null;
    if (hash === null) {
      return {
        kind: 'words',
        digits: pickChallengeDigits(Math.random),
        isPasscodeMissing: passcodeEnabled,
      };
    }
    return { kind: hash === undefined ? 'unreadable' : 'passcode' };
  }

  async function countAttempt(isMatch: () => boolean): Promise<Verification> {
    const { state, now } = await loadState();
    if (state.blockedAt !== null) {
      return 'unchecked';
    }
    // Counted before the comparison, so that killing the app saves no attempt.
    await saveOrRetainState(addFailedAttempt(state, now));
    if (!isMatch()) {
      // Only a wrong code is marked, since a full device cannot undo a mark.
      await syncMarkers();
      return 'rejected';
    }
    await saveOrRetainState(CLEARED_ATTEMPT_STATE);
    // Empty files may fit where the database's journal does not.
    await markers.resetCount();
    return 'accepted';
  }

  async function verifyCode(
    challenge: Challenge,
    code: string,
  ): Promise<Verification> {
    if (challenge.kind === 'words') {
      return countAttempt(() => code === challenge.digits.join(''));
    }
    const hash = await readHash();
    return hash ? countAttempt(() => compareSync(code, hash)) : 'unchecked';
  }

  // The hash is written before `passcodeEnabled` is set and deleted after it is
  // cleared, so a failure between the two writes leaves only an ignored entry.
  async function setPasscode(code: string): Promise<void> {
    const { passcodeEnabled } = await settings.getSettings();
    await passcodeStorage.writeHash(hashSync(code, BCRYPT_COST));
    if (!passcodeEnabled) {
      await settings.updateSettings({ passcodeEnabled: true });
    }
    await saveOrRetainState(CLEARED_ATTEMPT_STATE);
    await markers.resetCount();
  }

  async function disablePasscode(): Promise<void> {
    await settings.updateSettings({
      ...CLEARED_ATTEMPT_STATE,
      passcodeEnabled: false,
    });
    unsavedState = null;
    await markers.resetCount();
    await passcodeStorage
      .deleteHash()
      .catch((error: unknown) => logError('deleteHash', error));
  }

  return {
    createChallenge: () => mutex.runExclusive(createChallenge),
    getEntryStatus: () =>
      mutex.runExclusive(async () => {
        const { state, now } = await loadState();
        return getEntryStatus(state, now);
      }),
    verifyCode: (challenge, code) =>
      mutex.runExclusive(() => verifyCode(challenge, code)),
    setPasscode: code => mutex.runExclusive(() => setPasscode(code)),
    disablePasscode: () => mutex.runExclusive(disablePasscode),
    requestReset: () =>
      mutex.runExclusive(async () => {
        const { state, now } = await loadState();
        await saveState({
          ...state,
          resetRequestedAt: state.resetRequestedAt ?? now,
        });
        await syncMarkers();
      }),
  };
}
