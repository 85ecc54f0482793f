import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AVATAR_NAMES,
  DEFAULT_AVATAR_ID,
  getAvatarImageId,
} from '../../domain/avatars';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Touchable } from '../Touchable';

interface AvatarPickerProps {
  imageId: string | null;
  onChange(imageId: string): void;
}

export function AvatarPicker({
  imageId,
  onChange,
}: AvatarPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
            style={styles.cell}
          >
            <View style={[styles.ring, isSelected && styles.selected]}>
              <Avatar imageId={avatarId} size={44} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { alignItems: 'center', borderRadius: radii.round, width: '16.66%' },
  ring: {
    borderColor: colors.border,
    borderRadius: radii.round,
    borderWidth: 1,
    margin: 2,
  },
  selected: { borderColor: colors.contrast, borderWidth: 3, margin: 0 },
}));
