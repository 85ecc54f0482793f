import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces the icon, for example with a `Picture`. */
  leading?: ReactNode;
  /** `link` opens another screen; the last three show `isChecked`. */
  kind?: 'action' | 'link' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

function RowIndicator({
  kind,
  isChecked,
}: Pick<ListRowProps, 'kind' | 'isChecked'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  switch (kind) {
    case 'link':
      return <ChevronRight color={colors.textSecondary} size={20} />;
    case 'switch':
      return (
        <View style={[styles.track, isChecked && styles.trackOn]}>
          <View style={[styles.thumb, isChecked && styles.thumbOn]} />
        </View>
      );
    case 'radio':
    case 'checkbox':
      return (
        <View
          style={[
            styles.box,
            kind === 'radio' && styles.round,
            isChecked && styles.boxOn,
          ]}
        >
          {isChecked && (
            <Check color={colors.onContrast} size={16} strokeWidth={3} />
          )}
        </View>
      );
    default:
      return null;
  }
}

/** A row of a settings section or a sheet. The whole row is the control. */
export function ListRow({
  title,
  description,
  icon: Icon,
  leading,
  kind = 'action',
  isChecked = false,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Beside a switch, larger text needs the width of the icon.
  const isIconVisible = kind !== 'switch' || fontScale <= fontScales.lg;
  const isButton = kind === 'action' || kind === 'link';
  const color = isDestructive ? 'danger' : 'text';

  return (
    <Touchable
      role={isButton ? 'button' : kind}
      label={title}
      detail={description}
      aria-checked={isButton ? undefined : isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      {Icon && isIconVisible && (
        <View
          style={[styles.iconTile, isDestructive && styles.destructiveTile]}
        >
          <Icon color={colors[color]} size={20} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <RowIndicator kind={kind} isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: 12,
    minHeight: touchTargets.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  iconTile: {
    backgroundColor: colors.accentSurface,
    borderRadius: radii.md,
    padding: 10,
  },
  destructiveTile: { backgroundColor: colors.dangerSurface },
  track: {
    borderColor: colors.borderStrong,
    borderRadius: radii.round,
    borderWidth: 2,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    width: 52,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
  thumb: {
    backgroundColor: colors.borderStrong,
    borderRadius: radii.round,
    height: 18,
    width: 18,
  },
  thumbOn: { backgroundColor: colors.onAccent, height: 22, width: 22 },
  box: {
    alignItems: 'center',
    borderColor: colors.borderStrong,
    borderRadius: radii.sm,
    borderWidth: 2,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  round: { borderRadius: radii.round },
  boxOn: { backgroundColor: colors.contrast, borderColor: colors.contrast },
}));
