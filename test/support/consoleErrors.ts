import { format } from 'node:util';

/** The fakes emit events outside React's `act`, as native modules do. */
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;

/** react-native-draggable-flatlist causes all three. */
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|outdated JSX transform|InteractionManager has been deprecated/;

const printWarning = console.warn;

let allowedPatterns: RegExp[] = [];
let messages: string[] = [];

/** Lets the current test log errors that match `pattern`. */
export function allowConsoleErrors(pattern: RegExp): void {
  allowedPatterns.push(pattern);
}

export function captureConsoleErrors(): void {
  allowedPatterns = [ACT_WARNING_PATTERN];
  messages = [];
  console.warn = (...values: unknown[]) => {
    if (!LIBRARY_WARNING_PATTERN.test(format(...values))) {
      printWarning(...values);
    }
  };
  console.error = (...values: unknown[]) => {
    messages.push(format(...values));
  };
}

export function assertNoConsoleErrors(): void {
  const unexpectedMessage = messages.find(
    message => !allowedPatterns.some(pattern => pattern.test(message)),
  );
  if (unexpectedMessage !== undefined) {
    throw new Error(`Unexpected console.error: ${unexpectedMessage}`);
  }
}
