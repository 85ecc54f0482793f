/** Writes to the device log only. For failures that the user cannot act on. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

/** Starts `task` without waiting for it, and logs its failure. */
export function runDetached(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
