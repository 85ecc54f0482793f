import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExportPreview } from '../../hooks/queries/archiveQueries';
import { useBackupConfirmation } from '../../hooks/useBackupConfirmation';
import { useFileSender } from '../../hooks/useFileSender';
import { useServices } from '../../hooks/useServices';
import type { ExportScope } from '../../services/archive/planExport';
import { spacing, useTheme } from '../../theme';
import { AppBar } from '../AppBar';
import { AppText } from '../AppText';
import { ArchiveBoardRow } from '../ArchiveBoardRow';
import { ArchiveContents } from '../ArchiveContents';
import { Button } from '../Button';
import { FileCard } from '../FileCard';
import { Illustration } from '../Illustration';
import { LoadError } from '../LoadError';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SendButtons } from '../SendButtons';
import { Skeleton } from '../Skeleton';
import { SquareThumbnail } from '../SquareThumbnail';
import { StatusMessage } from '../StatusMessage';
import { SummaryScreen } from '../SummaryScreen';
import { MissingMediaNotice } from './MissingMediaNotice';
import { SharedCards } from './SharedCards';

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
  const navigation = useNavigation();
  const { archives } = useServices();
  const { data: preview, isError, refetch } = useExportPreview(scope);
  const onUnconfirmedBackup = useBackupConfirmation();
  const sender = useFileSender((request, onProgress) =>
    archives.exportArchive(
      scope,
      { ...request, onUnconfirmedBackup },
      onProgress,
    ),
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
        >
          <Button
            label={t('home.newBoard')}
            icon={Plus}
            onPress={() =>
              navigation.dispatch(StackActions.replace('NewBoard'))
            }
          />
        </StatusMessage>
      </Screen>
    );
  }

  const introduction =
    scope.kind === 'board' && board ? (
      <FileCard
        artwork={
          <SquareThumbnail
            type={board.type}
            imageId={board.thumbnailId}
            size={96}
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
  const listHeader =
    board &&
    (scope.kind === 'board' ? (
      board.itemCount > 0 && <SharedCards boardId={scope.boardId} />
    ) : (
      <Section title={t('import.boards')} />
    ));
  return (
    <SummaryScreen
      header={header}
      summary={
        <>
          {missingMedia.length > 0 && (
            <MissingMediaNotice missingMedia={missingMedia} />
          )}
          {introduction}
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
      actions={<SendButtons sender={sender} />}
      listHeader={listHeader}
      items={scope.kind === 'board' ? [] : summary.boards}
      renderItem={listedBoard => (
        <ArchiveBoardRow
          board={listedBoard}
          isProfileVisible={summary.profileNames.length > 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', gap: spacing.sm },
  privacyText: { flex: 1 },
});
