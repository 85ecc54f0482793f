import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  type ColorName,
  createThemedStyles,
  getCardStyle,
  radii,
  touchTargets,
  useTheme,
} from '../../theme';
import { StaticIcon } from '../StaticIcon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** `raised` is a white circle, as in a header. */
  variant?: 'raised' | 'plain';
  /** Extends the touch target to 64 dp without changing the layout. */
  isForChild?: boolean;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'raised',
  isForChild = false,
  color = 'text',
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isForChild && styles.childTarget, style]}
    >
      <View style={[styles.circle, variant === 'raised' && styles.raised]}>
        <StaticIcon
          icon={icon}
          color={colors[color]}
          size={22}
          strokeWidth={2.2}
        />
      </View>
    </Touchable>
  );
}

const CHILD_TARGET_INSET = (touchTargets.child - touchTargets.adult) / 2;

const useStyles = createThemedStyles(colors => ({
  target: { borderRadius: radii.round },
  childTarget: { margin: -CHILD_TARGET_INSET, padding: CHILD_TARGET_INSET },
  circle: {
    alignItems: 'center',
    height: touchTargets.adult,
    justifyContent: 'center',
    width: touchTargets.adult,
  },
  raised: { ...getCardStyle(colors), borderRadius: radii.round },
}));
