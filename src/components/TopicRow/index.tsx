import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  useTheme,
} from '../../theme';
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
  // With larger text the body takes the whole width, under the icon.
  const isIndented = useWindowDimensions().fontScale <= fontScales.md;
  const bodyText = <AppText color="textSecondary">{body}</AppText>;
  return (
    <View style={styles.topic}>
      <View style={styles.row}>
        <View style={styles.iconTile}>
          <Icon color={colors.text} size={20} />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          {isIndented && bodyText}
        </View>
      </View>
      {!isIndented && bodyText}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  topic: { gap: spacing.sm, padding: spacing.md },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: 12 },
  iconTile: {
    backgroundColor: colors.accentSurface,
    borderRadius: radii.md,
    padding: 10,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
