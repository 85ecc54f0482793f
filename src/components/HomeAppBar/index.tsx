import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCurrentProfile,
  useProfiles,
} from '../../hooks/queries/profileQueries';
import { useLayout } from '../../hooks/useLayout';
import { getProfileName } from '../../utils/getProfileName';
import { AppBar } from '../AppBar';
import { BirdLogo } from '../BirdLogo';
import { LockButton } from '../LockButton';
import { ProfileSwitcher } from '../ProfileSwitcher';

/** Widths in dp: the bird with the lock, the title, and the switcher around its name. */
const ICONS_WIDTH = 110;
const TITLE_WIDTH = 96;
const SWITCHER_FRAME_WIDTH = 80;
const CHARACTER_WIDTH = 10;

/** When both do not fit, the child's name takes the place of the app's. */
export function HomeAppBar(): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useLayout();
  const hasSeveralChildren = useProfiles().length > 1;
  const nameWidth =
    getProfileName(useCurrentProfile()).length * CHARACTER_WIDTH;
  const freeWidth = contentWidth - ICONS_WIDTH;
  const isTitleVisible =
    !hasSeveralChildren ||
    SWITCHER_FRAME_WIDTH + (TITLE_WIDTH + nameWidth) * fontScale <= freeWidth;

  return (
    <AppBar
      title={isTitleVisible ? t('common.appName') : ''}
      leading={<BirdLogo size={38} />}
      actions={
        <>
          {hasSeveralChildren && <ProfileSwitcher maxWidth={freeWidth} />}
          <LockButton />
        </>
      }
    />
  );
}
