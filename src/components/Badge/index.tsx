import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';

interface BadgeProps {
  icon: LucideIcon;
  tone?: 'contrast' | 'success';
}

/** A round mark on the top right corner of its parent. */
export function Badge({
  icon: Icon,
  tone = 'contrast',
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Icon
        color={tone === 'success' ? colors.onSuccess : colors.onContrast}
        size={16}
        strokeWidth={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.round,
    padding: 5,
    position: 'absolute',
    right: -6,
    top: -6,
  },
});
