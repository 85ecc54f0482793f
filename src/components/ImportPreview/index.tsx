import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCurrentProfile,
  useProfiles,
} from '../../hooks/queries/profileQueries';
import type { OpenedArchive } from '../../services/archive/openArchive';
import { getProfileName } from '../../utils/getProfileName';
import { ArchiveBoardRow } from '../ArchiveBoardRow';
import { ArchiveContents } from '../ArchiveContents';
import { FileCard } from '../FileCard';
import { Illustration } from '../Illustration';
import { Section } from '../Section';
import { SummaryScreen } from '../SummaryScreen';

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

interface ImportPreviewProps {
  archive: OpenedArchive;
  header: ReactNode;
  actions: ReactNode;
}

/** What an opened archive holds, before the adult imports it. */
export function ImportPreview({
  archive,
  header,
  actions,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { summary, mediaPaths } = archive;
  return (
    <SummaryScreen
      header={header}
      summary={
        <>
          <ImportIntroduction archive={archive} />
          <ArchiveContents summary={summary} />
        </>
      }
      actions={actions}
      listHeader={
        summary.boards.length > 0 && <Section title={t('import.boards')} />
      }
      items={summary.boards}
      renderItem={board => (
        <ArchiveBoardRow
          board={board}
          photoPath={mediaPaths.get(board.thumbnailId ?? '')}
          isProfileVisible={summary.profileNames.length > 1}
        />
      )}
    />
  );
}
