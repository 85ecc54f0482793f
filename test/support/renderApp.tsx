import { notifyManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { App } from '../../App';
import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { Services } from '../../src/services';
import { installBackButton } from './backButton';
import { observePhone, settle } from './settle';
import { createTestPhone } from './testPhone';
import {
  openTestServices,
  type TestServices,
  type TestServicesOptions,
} from './testServices';
import { advanceTimers } from './time';
import { resetStores } from './zustandMock';

// React Query's default, setTimeout, would need the clock to move.
notifyManager.setScheduler(queueMicrotask);

interface WindowSize {
  width: number;
  height: number;
  fontScale?: number;
}

export interface RenderAppOptions extends TestServicesOptions {
  /** Runs before the launch, in a process of its own. */
  seed?: (
    services: Services,
    context: Omit<TestServices, 'services'>,
  ) => unknown;
  windowSize?: WindowSize;
}

export interface TestApp {
  phone: FakePhone;
  /** Kills the process, with no background event first. */
  killApp(): Promise<void>;
  /** Kills the process if it is running, and launches the app on the same phone. */
  restartApp(): Promise<void>;
  /** Mounts the app again and keeps the stores, as a new Android activity does. */
  recreateActivity(): Promise<void>;
  /** In the background no JS timer runs, as on Android; notifications still fire. */
  advanceTime(durationMs: number): Promise<void>;
  backgroundApp(): Promise<void>;
  resumeApp(): Promise<void>;
  /** Android Back. False when the app leaves it to the system. */
  pressBack(): Promise<boolean>;
  resizeWindow(size: WindowSize): Promise<void>;
  /** A second set of services on the same data. The app is not told of its writes. */
  openServices(): Promise<Services>;
}

function setWindowSize({ width, height, fontScale = 1 }: WindowSize): void {
  const metrics = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}

async function advanceTime(
  phone: FakePhone,
  durationMs: number,
): Promise<void> {
  if (phone.appLifecycle.getState() === 'background') {
    jest.setSystemTime(Date.now() + durationMs);
    phone.notificationScheduler.fireDueNotifications();
  } else {
    await advanceTimers(durationMs, stepMs =>
      act(() => jest.advanceTimersByTimeAsync(stepMs)),
    );
  }
  await settle();
}

/** Launches the real app on a fake phone, and resolves when its first screen has loaded. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const phone = options.phone ?? (await createTestPhone(options));
  const dispatchBackPress = installBackButton();
  let unmountApp: (() => void) | undefined;

  async function killApp(): Promise<void> {
    phone.killProcess();
    unmountApp?.();
    unmountApp = undefined;
    await settle();
  }

  async function mountApp(): Promise<void> {
    unmountApp?.();
    phone.appLifecycle.setState('foreground');
    unmountApp = render(<App adapters={phone.createAdapters()} />).unmount;
    await settle();
  }

  async function restartApp(): Promise<void> {
    await killApp();
    resetStores();
    await mountApp();
  }

  observePhone(phone);
  setWindowSize(options.windowSize ?? { width: 360, height: 740 });
  if (options.seed !== undefined) {
    const { services, profileId } = await openTestServices({ phone });
    await options.seed(services, { phone, profileId });
  }
  await restartApp();

  return {
    phone,
    killApp,
    restartApp,
    recreateActivity: mountApp,
    advanceTime: durationMs => advanceTime(phone, durationMs),
    backgroundApp: () =>
      settle(() => phone.appLifecycle.setState('background')),
    resumeApp: () => settle(() => phone.appLifecycle.setState('foreground')),
    pressBack: async () => {
      // An open `Modal` receives Back instead of `BackHandler`.
      const modal = screen.UNSAFE_queryByType(Modal);
      if (modal) {
        await settle(modal.props.onRequestClose);
        return true;
      }
      let isHandled = false;
      await settle(() => {
        isHandled = dispatchBackPress();
      });
      return isHandled;
    },
    resizeWindow: size => settle(() => setWindowSize(size)),
    openServices: async () => (await openTestServices({ phone })).services,
  };
}
