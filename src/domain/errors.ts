/** A database or file write failed because the device has no free space. */
export class StorageFullError extends Error {
  constructor(operation: string, options?: ErrorOptions) {
    super(`Storage is full: ${operation} failed`, options);
    this.name = 'StorageFullError';
  }
}
