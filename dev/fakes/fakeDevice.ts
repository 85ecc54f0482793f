import type { Device } from '../../src/adapters/device';

export class FakeDevice implements Device {
  isKeptAwake = false;
  vibrationCount = 0;
  is24HourClock = false;
  countryCode = 'US';

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  vibrate(): void {
    this.vibrationCount += 1;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  getCountryCode(): string {
    return this.countryCode;
  }
}
