export interface Clock {
  /** Device time in epoch milliseconds. The user can set it back. */
  getTime(): number;
}
