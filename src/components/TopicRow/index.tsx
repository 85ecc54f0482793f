import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

interface TopicRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A row of a `ListCard` that explains something and is not a control. */
export function TopicRow({
  icon: Icon,
  title,
  body,
}: TopicRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.iconTile}>
        <Icon color={colors.text} size={20} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText color="textSecondary">{body}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 12,
    padding: spacing.md,
  },
  iconTile: {
    backgroundColor: colors.accentSurface,
    borderRadius: radii.md,
    padding: 10,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
