import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { useIsLocked } from '../hooks/useLock';
import {
  createThemedStyles,
  fontScales,
  getCardStyle,
  radii,
  spacing,
  useTheme,
} from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: LayoutGrid,
  Library: Images,
  History: ChartColumn,
  Settings,
};

const REGULAR_SIZE = { height: 70, margin: spacing.md, circle: 56 };
const SHORT_SIZE = { height: 54, margin: spacing.sm, circle: 44 };

export function getTabBarSpace(isShort: boolean): number {
  const { height, margin } = isShort ? SHORT_SIZE : REGULAR_SIZE;
  return height + margin;
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { height, margin, circle } = useLayout().isShort
    ? SHORT_SIZE
    : REGULAR_SIZE;
  if (useIsLocked()) {
    return null;
  }

  return (
    <View style={[styles.frame, { bottom: insets.bottom + margin }]}>
      <View role="tablist" style={[styles.bar, { height }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const Icon = ICONS[name];
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isSelected ? (
                <View
                  style={[styles.circle, { width: circle, height: circle }]}
                >
                  <Icon color={colors.onContrast} size={24} />
                </View>
              ) : (
                <>
                  <Icon color={colors.text} size={22} />
                  <AppText variant="tiny" maxFontSizeMultiplier={fontScales.md}>
                    {t(`tabs.${name}`)}
                  </AppText>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    left: spacing.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.md,
  },
  bar: {
    ...getCardStyle(colors),
    borderRadius: radii.xl,
    boxShadow: colors.floatingShadow,
    flexDirection: 'row',
    maxWidth: 480,
    width: '100%',
  },
  tab: {
    alignItems: 'center',
    borderRadius: radii.xl,
    flex: 1,
    gap: spacing.xs,
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.contrast,
    borderRadius: radii.round,
    justifyContent: 'center',
  },
}));
