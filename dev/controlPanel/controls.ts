import type { PermissionName } from '../../src/adapters/permissions';
import type { FakePhone } from '../fakes/fakePhone';
import { chooseFile } from '../preview/browserFiles';
import type { PreviewApi } from '../preview/previewApi';

export type Control =
  | { kind: 'action'; label: string; isDisabled?: boolean; run(): unknown }
  | {
      kind: 'toggle';
      label: string;
      isChecked: boolean;
      setChecked(isChecked: boolean): void;
    };

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const CLOCK_STEPS_MS = {
  '+10 s': 10_000,
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+24 h': 24 * HOUR_MS,
  '−1 h': -HOUR_MS,
};

function createReloadAction(
  label: string,
  changeData: () => Promise<unknown>,
): Control {
  return {
    kind: 'action',
    label,
    run: () => changeData().then(() => location.reload()),
  };
}

function createToggle(
  label: string,
  isChecked: boolean,
  setChecked: (isChecked: boolean) => void,
): Control {
  return { kind: 'toggle', label, isChecked, setChecked };
}

function createDenyToggle(
  { permissions }: FakePhone,
  label: string,
  name: PermissionName,
): Control {
  return createToggle(label, permissions.deniedNames.has(name), isDenied =>
    isDenied ? permissions.deny(name) : permissions.allow(name),
  );
}

async function openFileWithApp(phone: FakePhone): Promise<void> {
  const file = await chooseFile();
  if (file !== null) {
    phone.fileExchange.openFile(file);
  }
}

/** The panel's controls by group title, for the phone's current state. */
export function getControlGroups({
  phone,
  seed,
  eraseData,
}: PreviewApi): Record<string, Control[]> {
  const { appLifecycle, clock, notificationScheduler, passcodeStorage } = phone;
  return {
    Data: [
      createReloadAction('Load sample boards', () =>
        seed(context => context.createSampleBoards()),
      ),
      createReloadAction('Add a sample child', () =>
        seed(context => context.createSampleChild()),
      ),
      createReloadAction('Erase data', eraseData),
      {
        kind: 'action',
        label: 'Open a file with the app',
        run: () => openFileWithApp(phone),
      },
    ],
    Clock: Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => ({
      kind: 'action',
      label,
      run: () => clock.advance(stepMs),
    })),
    App: [
      createToggle(
        'In the background',
        appLifecycle.getState() === 'background',
        isInBackground =>
          appLifecycle.setState(isInBackground ? 'background' : 'foreground'),
      ),
      {
        kind: 'action',
        label: 'Fire pending notifications',
        isDisabled: notificationScheduler.pending.length === 0,
        run: () =>
          notificationScheduler.pending.forEach(({ id }) =>
            notificationScheduler.fire(id),
          ),
      },
    ],
    Deny: [
      createDenyToggle(phone, 'Camera', 'camera'),
      createDenyToggle(phone, 'Photo library', 'photoLibrary'),
      createDenyToggle(phone, 'Microphone', 'microphone'),
      createToggle(
        'Notifications',
        notificationScheduler.permission === 'denied',
        isDenied => {
          notificationScheduler.permission = isDenied ? 'denied' : 'granted';
        },
      ),
      createToggle(
        'Exact alarms',
        !notificationScheduler.areExactAlarmsAllowed,
        isDenied => {
          notificationScheduler.areExactAlarmsAllowed = !isDenied;
        },
      ),
    ],
    Faults: [
      createToggle('Storage full', phone.database.isFull, isFull =>
        phone.setStorageFull(isFull),
      ),
      createToggle(
        'Keystore unreadable',
        passcodeStorage.isUnreadable,
        isUnreadable => {
          passcodeStorage.isUnreadable = isUnreadable;
        },
      ),
    ],
  };
}
