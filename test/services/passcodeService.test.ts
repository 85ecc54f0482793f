import type { FakePhone } from '../../dev/fakes/fakePhone';
import { StorageFullError } from '../../src/domain/errors';
import type { Services } from '../../src/services';
import { PASSCODE, seedPasscode, WRONG_PASSCODE } from '../support/lock';
import { openTestServices } from '../support/testServices';

const HOUR_MS = 3_600_000;

let services: Services;
let phone: FakePhone;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  ({ services, phone } = await openTestServices());
});

function verifyCode(code: string) {
  return services.passcode.verifyCode({ kind: 'passcode' }, code);
}

async function enterWrongCodes(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyCode(WRONG_PASSCODE);
  }
}

async function restartServices() {
  phone.killProcess();
  ({ services } = await openTestServices({ phone }));
}

async function getBlockRemainingMs() {
  return (await services.passcode.getEntryStatus()).blockRemainingMs;
}

async function getResetRemainingMs() {
  return (await services.passcode.getEntryStatus()).resetRemainingMs;
}

describe('without a passcode', () => {
  test('a keychain entry from an earlier install is ignored', async () => {
    phone.passcodeStorage.hash = '$2b$06$stale';
    expect(await services.passcode.createChallenge()).toMatchObject({
      kind: 'words',
      isPasscodeMissing: false,
    });
  });

  test('a keypad that was opened before storage filled keeps its block over a restart', async () => {
    const challenge = await services.passcode.createChallenge();
    phone.setStorageFull(true);
    for (let index = 0; index < 5; index += 1) {
      await services.passcode.verifyCode(challenge, '0000');
    }
    await restartServices();
    expect(await getBlockRemainingMs()).toBe(60_000);
  });

  test('the spelled-out digits vary between challenges', async () => {
    const challenges = await Promise.all(
      Array.from({ length: 10 }, services.passcode.createChallenge),
    );
    expect(
      new Set(challenges.map(challenge => JSON.stringify(challenge))).size,
    ).toBeGreaterThan(1);
  });

  test.each([
    ['keystore', () => phone.passcodeStorage.failNext('writeHash')],
    ['database', () => phone.database.failNextWrite()],
  ])(
    'a failed %s write leaves the passcode off',
    async (_name, injectFault) => {
      injectFault();
      await expect(seedPasscode(services)).rejects.toThrow();
      expect(await services.settings.getSettings()).toMatchObject({
        passcodeEnabled: false,
      });
    },
  );
});

describe('with a passcode', () => {
  beforeEach(() => seedPasscode(services));

  test('the hash is a bcrypt hash in the keystore, and not in the database', () => {
    expect(phone.passcodeStorage.hash).toMatch(/^\$2b\$06\$.{53}$/);
    expect(JSON.stringify(phone.database.dumpTables())).not.toContain('$2b$');
  });

  test('the same code gets a new salt each time', async () => {
    const previousHash = phone.passcodeStorage.hash;
    await seedPasscode(services);
    expect(phone.passcodeStorage.hash).not.toBe(previousHash);
  });

  test('the right code is not checked during a block', async () => {
    await enterWrongCodes(5);
    expect(await verifyCode(PASSCODE)).toBe('unchecked');
  });

  test('the right code is accepted as the fifth attempt, and leaves no block', async () => {
    await enterWrongCodes(4);
    expect(await verifyCode(PASSCODE)).toBe('accepted');
    expect(await getBlockRemainingMs()).toBe(0);
  });

  test('concurrent attempts are each counted', async () => {
    const verifications = await Promise.all(
      Array.from({ length: 6 }, () => verifyCode(WRONG_PASSCODE)),
    );
    expect(verifications).toEqual([...Array(5).fill('rejected'), 'unchecked']);
  });

  test('the count survives a restart', async () => {
    await enterWrongCodes(4);
    await restartServices();
    await enterWrongCodes(1);
    expect(await getBlockRemainingMs()).toBe(60_000);
  });

  test('the block survives a restart', async () => {
    await enterWrongCodes(5);
    phone.clock.advance(20_000);
    await restartServices();
    expect(await getBlockRemainingMs()).toBe(40_000);
  });

  test('an attempt is stored before its code is compared', async () => {
    const storedCounts: unknown[] = [];
    phone.database.commits.subscribe(() =>
      storedCounts.push(
        phone.database.query('SELECT * FROM settings')[0]?.failedAttemptCount,
      ),
    );
    await verifyCode(PASSCODE);
    expect(storedCounts).toEqual([1, 0]);
  });

  test.each([
    ['opening the keypad', () => services.passcode.createChallenge()],
    ['the right code', () => verifyCode(PASSCODE)],
  ])('%s lists the attempt markers once', async (_name, runAction) => {
    await services.passcode.getEntryStatus();
    const listDirectory = jest.spyOn(phone.fileStorage, 'listDirectory');
    await runAction();
    expect(listDirectory).toHaveBeenCalledTimes(1);
  });

  test('a block from full storage does not return once it has ended and there is space', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(5);
    phone.setStorageFull(false);
    phone.clock.advance(60_000);
    await getBlockRemainingMs();
    await restartServices();
    expect(await getBlockRemainingMs()).toBe(0);
  });

  test('setting the clock back keeps the remaining block', async () => {
    await enterWrongCodes(5);
    phone.clock.advance(45_000);
    await getBlockRemainingMs();
    phone.clock.advance(-HOUR_MS);
    expect(await getBlockRemainingMs()).toBe(15_000);
  });

  test('wrong codes are counted when storage is full', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(5);
    expect(await getBlockRemainingMs()).toBe(60_000);
  });

  test('the count survives a restart when storage is full', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(4);
    await restartServices();
    await enterWrongCodes(1);
    expect(await getBlockRemainingMs()).toBe(60_000);
  });

  test('a restart does not end a block when storage is full', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(5);
    await restartServices();
    expect(await verifyCode(PASSCODE)).toBe('unchecked');
  });

  test('a block that a restart restored ends after 60 s', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(5);
    await restartServices();
    await getBlockRemainingMs();
    phone.clock.advance(60_000);
    expect(await verifyCode(PASSCODE)).toBe('accepted');
  });

  test('right codes lead to no block when storage is full', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(4);
    await verifyCode(PASSCODE);
    await restartServices();
    expect(await verifyCode(PASSCODE)).toBe('accepted');
  });

  test('the right code clears attempts from full storage once there is space', async () => {
    phone.setStorageFull(true);
    await enterWrongCodes(4);
    phone.setStorageFull(false);
    await verifyCode(PASSCODE);
    await restartServices();
    await enterWrongCodes(4);
    expect(await getBlockRemainingMs()).toBe(0);
  });

  test('the right code is accepted after a block when storage is full', async () => {
    await enterWrongCodes(5);
    phone.setStorageFull(true);
    phone.clock.advance(60_000);
    expect(await verifyCode(PASSCODE)).toBe('accepted');
  });

  test('an unreadable entry costs no attempt', async () => {
    phone.passcodeStorage.isUnreadable = true;
    await enterWrongCodes(5);
    expect(await getBlockRemainingMs()).toBe(0);
  });

  test('a failed keystore write keeps the old code', async () => {
    phone.passcodeStorage.failNext('writeHash');
    await expect(services.passcode.setPasscode('9999')).rejects.toThrow();
    expect(await verifyCode(PASSCODE)).toBe('accepted');
  });

  test('a change succeeds when only the database is full', async () => {
    phone.database.isFull = true;
    await services.passcode.setPasscode('9999');
    expect(await verifyCode('9999')).toBe('accepted');
  });

  test('a failed database write while turning it off keeps the code', async () => {
    phone.database.failNextWrite();
    await expect(services.passcode.disablePasscode()).rejects.toThrow(
      StorageFullError,
    );
    expect(await verifyCode(PASSCODE)).toBe('accepted');
  });

  test('it turns off even when the keystore entry cannot be deleted', async () => {
    phone.passcodeStorage.failNext('deleteHash');
    await services.passcode.disablePasscode();
    expect(await services.settings.getSettings()).toMatchObject({
      passcodeEnabled: false,
    });
  });

  test('a second reset request does not restart the delay', async () => {
    await services.passcode.requestReset();
    phone.clock.advance(HOUR_MS);
    await services.passcode.requestReset();
    expect(await getResetRemainingMs()).toBe(23 * HOUR_MS);
  });

  test('a reset request dated in the future counts from when it is first seen', async () => {
    await services.passcode.requestReset();
    phone.clock.advance(-1000 * HOUR_MS);
    await restartServices();
    await getResetRemainingMs();
    phone.clock.advance(24 * HOUR_MS);
    await restartServices();
    expect(await getResetRemainingMs()).toBe(0);
  });

  test('a reset request that cannot be stored is refused', async () => {
    phone.setStorageFull(true);
    await expect(services.passcode.requestReset()).rejects.toThrow(
      StorageFullError,
    );
    expect(await getResetRemainingMs()).toBeNull();
  });
});
