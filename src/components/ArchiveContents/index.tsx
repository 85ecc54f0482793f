import ChartColumn from 'lucide-react-native/icons/chart-column';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ArchiveSummary } from '../../domain/archive/summary';
import { useLayout } from '../../hooks/useLayout';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Section } from '../Section';

/** Counts what an archive holds. Kinds of which it holds none are left out. */
export function ArchiveContents({
  summary,
}: {
  summary: ArchiveSummary;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const cardCount = summary.boards.reduce(
    (total, board) => total + board.itemCount,
    0,
  );
  const counts = [
    ['profiles', Users, summary.profileNames.length],
    ['boards', LayoutGrid, summary.boards.length],
    ['cards', ImageIcon, cardCount],
    ['photos', Camera, summary.photoCount],
    ['recordings', Mic, summary.recordingCount],
    ['entries', ChartColumn, summary.entryCount],
    ['libraryItems', Images, summary.libraryItemCount],
  ] as const;

  return (
    <Section title={t('share.contents')}>
      <Card>
        <Grid columnCount={fontScale > fontScales.md ? 1 : 2}>
          {counts.map(
            ([key, Icon, count]) =>
              count > 0 && (
                <View key={key} style={styles.row}>
                  <View style={styles.iconTile}>
                    <Icon color={colors.text} size={18} />
                  </View>
                  <AppText variant="captionStrong" style={styles.label}>
                    {t(`share.counts.${key}`, { count })}
                  </AppText>
                </View>
              ),
          )}
        </Grid>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  iconTile: {
    backgroundColor: colors.accentSurface,
    borderRadius: radii.md,
    padding: 9,
  },
  label: { flex: 1 },
}));
