import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExportPreview } from '../../hooks/queries/archiveQueries';
import { useFileSender } from '../../hooks/useFileSender';
import { useServices } from '../../hooks/useServices';
import type { ExportScope } from '../../services/archive/planExport';
import { spacing, useTheme } from '../../theme';
import { AppBar } from '../AppBar';
import { AppText } from '../AppText';
import { ArchiveContents } from '../ArchiveContents';
import { BoardThumbnail } from '../BoardThumbnail';
import { Columns } from '../Columns';
import { FileCard } from '../FileCard';
import { Illustration } from '../Illustration';
import { LoadError } from '../LoadError';
import { Screen } from '../Screen';
import { SendButtons } from '../SendButtons';
import { Skeleton } from '../Skeleton';
import { StatusMessage } from '../StatusMessage';
import { MissingMediaNotice } from './MissingMediaNotice';

interface ExportPageProps {
  scope: ExportScope;
  /** A control that changes `scope`. */
  scopePicker?: ReactNode;
  onBack(): void;
}

/** The body of "Share board" and "Backup all". */
export function ExportPage({
  scope,
  scopePicker,
  onBack,
}: ExportPageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { archives } = useServices();
  const { data: preview, isError, refetch } = useExportPreview(scope);
  const sender = useFileSender((request, onProgress) =>
    archives.exportArchive(scope, request, onProgress),
  );
  const section = scope.kind === 'board' ? 'share' : 'backup';
  const header = <AppBar title={t(`${section}.title`)} onBack={onBack} />;

  if (!preview) {
    return (
      <Screen header={header}>
        {isError ? (
          <LoadError onRetry={refetch} />
        ) : (
          <Skeleton rowCount={2} rowHeight={200} />
        )}
      </Screen>
    );
  }

  const { summary, missingMedia } = preview;
  const [board] = summary.boards;
  const packageArtwork = <Illustration imageKey="ui_package" size={96} />;
  if (!board && summary.libraryItemCount === 0 && !scopePicker) {
    return (
      <Screen header={header}>
        <StatusMessage
          artwork={packageArtwork}
          title={t('backup.emptyTitle')}
          message={t('backup.emptyMessage')}
        />
      </Screen>
    );
  }

  const introduction =
    scope.kind === 'board' && board ? (
      <FileCard
        artwork={
          <BoardThumbnail
            type={board.type}
            imageId={board.thumbnailId}
            pictureSize={80}
            style={styles.thumbnail}
          />
        }
        title={board.name}
        message={t('share.intro')}
      />
    ) : (
      <FileCard
        artwork={packageArtwork}
        title={t('backup.heading')}
        message={t('backup.intro')}
      />
    );
  return (
    <Screen
      isScrollable
      header={header}
      footer={<SendButtons sender={sender} />}
    >
      {missingMedia.length > 0 && (
        <MissingMediaNotice missingMedia={missingMedia} />
      )}
      <Columns
        first={introduction}
        second={
          <>
            {scopePicker}
            <ArchiveContents summary={summary} />
            <View style={styles.privacy}>
              <ShieldCheck color={colors.textSecondary} size={20} />
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.privacyText}
              >
                {t(`${section}.privacy`)}
              </AppText>
            </View>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 112, width: 112 },
  privacy: { flexDirection: 'row', gap: spacing.sm },
  privacyText: { flex: 1 },
});
