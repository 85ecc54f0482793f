import { findNameProblem } from '../domain/text';
import { i18n } from '../i18n';

/** The message to show beside a required name field, or null when `name` is valid. */
export function getNameError(name: string, maxLength: number): string | null {
  const problem = findNameProblem(name, maxLength);
  return problem && i18n.t(`errors.${problem}`, { maxLength });
}
