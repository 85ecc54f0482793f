import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChildProfile } from '../../domain/types';
import {
  createThemedStyles,
  getCardStyle,
  spacing,
  useTheme,
} from '../../theme';
import { getProfileName } from '../../utils/getProfileName';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Touchable } from '../Touchable';

interface ProfileCardProps {
  profile: ChildProfile;
  isCurrent: boolean;
  avatarSize: number;
  onPress(): void;
}

/** A child's picture and name, as a cell of a `Grid`. */
export function ProfileCard({
  profile,
  isCurrent,
  avatarSize,
  onPress,
}: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const name = getProfileName(profile);
  const detail = isCurrent ? t('profiles.current') : undefined;
  return (
    <Touchable
      role="button"
      label={name}
      detail={detail}
      onPress={onPress}
      style={[styles.card, isCurrent && styles.currentCard]}
    >
      <Avatar imageId={profile.imageId} size={avatarSize} />
      <AppText variant="heading" align="center" style={styles.name}>
        {name}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {detail}
        </AppText>
      ) : null}
      <View style={styles.editIcon}>
        <Pencil color={colors.textSecondary} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    ...getCardStyle(colors),
    alignItems: 'center',
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  currentCard: {
    borderColor: colors.accent,
    boxShadow: `0px 0px 0px 2px ${colors.accent}`,
  },
  editIcon: { position: 'absolute', right: 12, top: 12 },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
