import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import {
  useCurrentProfile,
  useProfiles,
} from '../../hooks/queries/profileQueries';
import { useLayout } from '../../hooks/useLayout';
import type { OpenedArchive } from '../../services/archive/openArchive';
import { CARD_GAP, spacing } from '../../theme';
import { getProfileName } from '../../utils/getProfileName';
import { ArchiveContents } from '../ArchiveContents';
import { FileCard } from '../FileCard';
import { Illustration } from '../Illustration';
import { Section } from '../Section';
import { ImportedBoardRow } from './ImportedBoardRow';

function ImportIntroduction({
  archive,
}: {
  archive: OpenedArchive;
}): ReactNode {
  const { t } = useTranslation();
  const hasSeveralProfiles = useProfiles().length > 1;
  const currentName = getProfileName(useCurrentProfile());
  const { boards, profileNames } = archive.summary;
  const artwork = <Illustration imageKey="ui_package" size={72} />;

  if (profileNames.length === 0) {
    return (
      <FileCard
        artwork={artwork}
        title={t('import.boardsTitle', { count: boards.length })}
        message={
          hasSeveralProfiles
            ? t('import.boardsIntroForChild', { name: currentName })
            : t('import.boardsIntro')
        }
      />
    );
  }
  const names = profileNames.map(name => getProfileName({ name })).join(', ');
  return (
    <FileCard
      artwork={artwork}
      title={t('import.backupTitle', {
        date: format(archive.exportedAt, 'PP'),
      })}
      message={t('import.backupIntro', { names })}
    />
  );
}

/** What an opened archive holds, before the adult imports it. */
export function ImportPreview({
  archive,
}: {
  archive: OpenedArchive;
}): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { summary, mediaPaths } = archive;
  const overview = (
    <View style={styles.stack}>
      <ImportIntroduction archive={archive} />
      <ArchiveContents summary={summary} />
    </View>
  );

  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollView
          tabIndex={0}
          style={styles.column}
          contentContainerStyle={styles.content}
        >
          {overview}
        </ScrollView>
      )}
      <FlatList
        tabIndex={0}
        data={summary.boards}
        initialNumToRender={8}
        windowSize={5}
        style={styles.column}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.stack}>
            {!isWide && overview}
            {summary.boards.length > 0 && (
              <Section title={t('import.boards')} />
            )}
          </View>
        }
        renderItem={({ item: board }) => (
          <ImportedBoardRow
            board={board}
            photoPath={mediaPaths.get(board.thumbnailId ?? '')}
            isProfileVisible={summary.profileNames.length > 1}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  stack: { gap: spacing.md },
  content: { gap: CARD_GAP, padding: spacing.md, paddingTop: spacing.xs },
});
