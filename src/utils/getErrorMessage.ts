import { StorageFullError } from '../domain/errors';
import { i18n } from '../i18n';

/** What the user reads after a failed action. */
export function getErrorMessage(
  error: unknown,
  fallback: string = i18n.t('errors.saveFailed'),
): string {
  return error instanceof StorageFullError
    ? i18n.t('errors.storageFull')
    : fallback;
}
