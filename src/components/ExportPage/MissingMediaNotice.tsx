import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MissingMedia } from '../../services/archive/planExport';
import { Banner } from '../Banner';

const MAX_LINE_COUNT = 20;

export function MissingMediaNotice({
  missingMedia,
}: {
  missingMedia: readonly MissingMedia[];
}): ReactNode {
  const { t } = useTranslation();

  function formatLine({ kind, label, boardName }: MissingMedia): string {
    const item =
      label === ''
        ? t('share.missing.unlabelledItem')
        : t('share.missing.item', { label });
    const owner =
      boardName === null
        ? item
        : t('share.missing.onBoard', { item, boardName });
    return `• ${t(`share.missing.${kind}`, { owner })}`;
  }

  const hiddenCount = missingMedia.length - MAX_LINE_COUNT;
  const lines = [
    t('share.missing.intro'),
    ...missingMedia.slice(0, MAX_LINE_COUNT).map(formatLine),
    ...(hiddenCount > 0
      ? [t('share.missing.more', { count: hiddenCount })]
      : []),
  ];
  return <Banner icon={TriangleAlert} message={lines.join('\n')} />;
}
