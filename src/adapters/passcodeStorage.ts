/** The platform keystore entry that holds the passcode hash. */
export interface PasscodeStorage {
  /** Null when the entry is missing. Rejects when it is unreadable. */
  readHash(): Promise<string | null>;
  writeHash(hash: string): Promise<void>;
  deleteHash(): Promise<void>;
}
