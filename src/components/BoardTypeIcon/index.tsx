import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { BoardType } from '../../domain/types';
import { createThemedStyles, radii, useTheme } from '../../theme';

const ICONS: Record<BoardType, LucideIcon> = {
  schedule: ListChecks,
  waiting: Timer,
  feelings: Heart,
  scale: Gauge,
};

export function BoardTypeIcon({
  type,
  style,
}: {
  type: BoardType;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = ICONS[type];
  return (
    <View aria-hidden style={[styles.circle, style]}>
      <Icon color={colors.onTile} size={17} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    backgroundColor: colors.tileBadge,
    borderRadius: radii.round,
    padding: 7,
  },
}));
