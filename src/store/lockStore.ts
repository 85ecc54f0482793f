import { create } from 'zustand';

export interface PasscodeRequest {
  /** `action` runs `onAuthorized` and leaves the app locked. */
  scope: 'action' | 'session';
  onAuthorized?(): void;
}

interface LockState {
  /** Null follows the settings: locked when the passcode or child mode is on. */
  override: 'locked' | 'unlocked' | null;
  /** The request that the passcode prompt is showing. */
  request: PasscodeRequest | null;
  /** An action ran while locked, and may have left a dialog or sheet open. */
  isActionAuthorized: boolean;
}

export const useLockStore = create<LockState>(() => ({
  override: null,
  request: null,
  isActionAuthorized: false,
}));

export function lockApp(): void {
  useLockStore.setState({ override: 'locked' });
}

export function unlockApp(): void {
  useLockStore.setState({ override: 'unlocked', isActionAuthorized: false });
}

/** Ends the unlock, the authorized action and the prompt, whichever exist. */
export function revokeAccess(): void {
  useLockStore.setState(({ override }) => ({
    override: override === 'unlocked' ? null : override,
    request: null,
    isActionAuthorized: false,
  }));
}

export function requestPasscode(request: PasscodeRequest): void {
  useLockStore.setState({ request });
}

export function dismissPasscodeRequest(): void {
  useLockStore.setState({ request: null });
}

export function grantPasscodeRequest(): void {
  const { request } = useLockStore.getState();
  if (!request) {
    return;
  }
  dismissPasscodeRequest();
  if (request.scope === 'session') {
    unlockApp();
  } else {
    useLockStore.setState({ isActionAuthorized: true });
  }
  request.onAuthorized?.();
}
