import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AVATAR_NAMES,
  DEFAULT_AVATAR_ID,
  getAvatarImageId,
} from '../../domain/avatars';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, getCardStyle, radii, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

interface AvatarPickerProps {
  imageId: string | null;
  onChange(imageId: string): void;
}

const GRIDS = {
  regular: { cellWidth: '16.66%', avatarSize: 42 },
  large: { cellWidth: '25%', avatarSize: 64 },
} as const;

export function AvatarPicker({
  imageId,
  onChange,
}: AvatarPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLarge } = useLayout();
  const { cellWidth, avatarSize } = GRIDS[isLarge ? 'large' : 'regular'];
  return (
    <View
      role="radiogroup"
      aria-label={t('profiles.picture')}
      style={styles.grid}
    >
      {AVATAR_NAMES.map(name => {
        const avatarId = getAvatarImageId(name);
        const isSelected = avatarId === (imageId ?? DEFAULT_AVATAR_ID);
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`profiles.avatars.${name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(avatarId)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View style={[styles.ring, isSelected && styles.selected]}>
              <Avatar imageId={avatarId} size={avatarSize} />
              {isSelected && <Badge icon={Check} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    rowGap: spacing.sm,
  },
  cell: { alignItems: 'center', borderRadius: radii.round },
  ring: { borderRadius: radii.round, padding: 4 },
  selected: { borderColor: colors.contrast, borderWidth: 2, padding: 2 },
}));
