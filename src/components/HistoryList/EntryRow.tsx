import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { FeelingEntry } from '../../domain/types';
import { openNoteDraft } from '../../store/noteDraftStore';
import {
  createThemedStyles,
  fontScales,
  getCardStyle,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { formatEntryTitle, formatTime } from '../../utils/formatHistory';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

interface EntryRowProps {
  entry: FeelingEntry;
  uses24HourClock: boolean;
  onDelete(entry: FeelingEntry): void;
}

/** Pressing the entry opens its note. */
export const EntryRow = memo(function EntryRowContent({
  entry,
  uses24HourClock,
  onDelete,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // Larger text takes the note icon's width, and puts the time on its own line.
  const isCompact = useWindowDimensions().fontScale <= fontScales.lg;
  const { helperLabel, helperImageId, note } = entry;
  const title = formatEntryTitle(entry);
  const time = formatTime(entry.createdAt, uses24HourClock);
  const helperName =
    helperLabel === null
      ? t('history.noHelper')
      : getSpokenLabel({ label: helperLabel, imageId: helperImageId });

  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        label={[title, helperName, time, note].filter(Boolean).join('. ')}
        accessibilityHint={t('history.editNoteHint')}
        onPress={() => openNoteDraft(entry)}
        style={styles.entry}
      >
        <Picture imageId={entry.feelingImageId} size={40} />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <View style={styles.details}>
            {helperLabel === '' && (
              <Picture imageId={helperImageId} size={28} />
            )}
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.detailText}
            >
              {[helperName, time].join(isCompact ? ' · ' : '\n')}
            </AppText>
          </View>
          {note !== '' && (
            <AppText variant="caption" numberOfLines={4} style={styles.note}>
              {note}
            </AppText>
          )}
        </View>
        {isCompact && <NotebookPen color={colors.textSecondary} size={20} />}
      </Touchable>
      <IconButton
        variant="plain"
        color="textSecondary"
        label={t('history.deleteEntry', { entry: title, time })}
        icon={Trash}
        onPress={() => onDelete(entry)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    ...getCardStyle(colors),
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: spacing.sm,
  },
  entry: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 12,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  details: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  detailText: { flex: 1 },
  note: {
    borderLeftColor: colors.accent,
    borderLeftWidth: 3,
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
  },
}));
