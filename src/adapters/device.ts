export interface Device {
  setKeepAwake(isEnabled: boolean): void;
  /** One short pattern, the same as a timer notification's. */
  vibrate(): void;
  uses24HourClock(): boolean;
  /** ISO 3166-1 alpha-2, such as `US`. */
  getCountryCode(): string;
}
