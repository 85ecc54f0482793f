import type { FakePhone } from '../../dev/fakes/fakePhone';
import { openServices, type Services } from '../../src/services';
import { createTestPhone, type TestPhoneOptions } from './testPhone';

export interface TestServices {
  services: Services;
  phone: FakePhone;
  /** The current child. */
  profileId: string;
}

export interface TestServicesOptions extends TestPhoneOptions {
  /** Opens the data of an existing phone instead of a fresh install. */
  phone?: FakePhone;
}

/** The real services on real SQL, with no UI. */
export async function openTestServices(
  options: TestServicesOptions = {},
): Promise<TestServices> {
  const phone = options.phone ?? (await createTestPhone(options));
  const services = await openServices(phone.createAdapters());
  const { currentProfileId } = await services.settings.getSettings();
  return { services, phone, profileId: currentProfileId };
}
