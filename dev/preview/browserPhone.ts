import { FakePhone } from '../fakes/fakePhone';
import { createBrowserHost } from './browserHost';
import { PhonePersistence } from './phonePersistence';

export interface BrowserPhone {
  phone: FakePhone;
  persistence: PhonePersistence;
}

/** The fake phone of this browser profile, as the previous page left it. */
export async function openBrowserPhone(): Promise<BrowserPhone> {
  const start = performance.now();
  const phone = new FakePhone(await createBrowserHost());
  const persistence = new PhonePersistence(phone);
  await persistence.start();
  // The benchmark leaves this time out of a launch, because a phone has no fakes to open.
  performance.measure('open-fake-adapters', { start });
  return { phone, persistence };
}
