import type { ChildProfile } from '../domain/types';
import { i18n } from '../i18n';

export function getProfileName({ name }: Pick<ChildProfile, 'name'>): string {
  return name === '' ? i18n.t('profiles.defaultName') : name;
}
