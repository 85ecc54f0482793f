import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HaloDisc } from '../HaloDisc';
import { Picture } from '../Picture';
import { Screen } from '../Screen';

export interface FinishContent {
  title: string;
  message: string;
  /** Null shows a neutral bell. */
  imageId: string | null;
}

interface FinishViewProps extends FinishContent {
  onDone(): void;
}

const MAX_DISC_SIZE = 460;
/** The height of everything but the disc and its halo. */
const STACKED_CHROME_HEIGHT = 340;
const SHORT_CHROME_HEIGHT = 180;
const HALO_WIDTH = 16;

export function FinishView({
  title,
  message,
  imageId,
  onDone,
}: FinishViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { contentWidth, height, isShort } = useLayout();
  const discSize = Math.min(
    contentWidth - 4 * HALO_WIDTH,
    height - (isShort ? SHORT_CHROME_HEIGHT : STACKED_CHROME_HEIGHT),
    MAX_DISC_SIZE,
  );

  return (
    <View style={styles.backdrop}>
      <Screen
        isScrollable
        footer={
          <Button
            size="child"
            label={t('common.done')}
            icon={Check}
            onPress={onDone}
          />
        }
      >
        <View style={[styles.content, isShort && styles.shortContent]}>
          <View style={styles.halo}>
            <HaloDisc diameter={discSize} haloWidth={HALO_WIDTH}>
              {imageId === null ? (
                <BellRing
                  color={colors.onTileMuted}
                  size={discSize * 0.4}
                  strokeWidth={1.4}
                />
              ) : (
                <Picture
                  imageId={imageId}
                  size={discSize * 0.68}
                  tile="never"
                />
              )}
            </HaloDisc>
          </View>
          <View style={styles.texts}>
            <AppText
              role="heading"
              variant={imageId === null ? 'display' : 'hero'}
              align="center"
              maxFontSizeMultiplier={fontScales.lg}
            >
              {title}
            </AppText>
            <AppText
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={fontScales.lg}
              style={styles.message}
            >
              {message}
            </AppText>
          </View>
        </View>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.background, flex: 1 },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
  },
  shortContent: { flexDirection: 'row', gap: spacing.xl },
  halo: {
    backgroundColor: colors.halo,
    borderRadius: radii.round,
    padding: HALO_WIDTH,
  },
  texts: { flexShrink: 1, gap: spacing.sm, maxWidth: '100%' },
  message: { fontSize: 20, lineHeight: 26 },
}));
