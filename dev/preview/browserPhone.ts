import { FakePhone } from '../fakes/fakePhone';
import { createBrowserHost } from './browserHost';
import { PhonePersistence } from './phonePersistence';

export interface BrowserPhone {
  phone: FakePhone;
  persistence: PhonePersistence;
}

/** The fake phone of this browser profile, as the previous page left it. */
export async function openBrowserPhone(): Promise<BrowserPhone> {
  const phone = new FakePhone(await createBrowserHost());
  const persistence = new PhonePersistence(phone);
  await persistence.start();
  return { phone, persistence };
}
