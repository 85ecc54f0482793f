import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultSizeItems } from '../../assets/readyMadeBoards';
import {
  type BoardValues,
  getActiveItems,
  getSizeShadeIndex,
  hasInactiveCustomSizes,
} from '../../domain/boardDraft';
import { useOpenBoardItemEditor } from '../../hooks/useOpenBoardItemEditor';
import { updateBoardOptions } from '../../store/draftStore';
import { Banner } from '../Banner';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SizeSwatch } from '../SizeSwatch';
import { getAudioDetail } from './getAudioDetail';

const SIZE_LEVEL_COUNTS = [3, 5] as const;

export function SizeOptions({ values }: { values: BoardValues }): ReactNode {
  const { t } = useTranslation();
  const openItemEditor = useOpenBoardItemEditor();

  return (
    <Section title={t('boardEditor.sizes.title')}>
      <SegmentedControl
        label={t('boardEditor.sizes.label')}
        options={SIZE_LEVEL_COUNTS.map(sizeLevels => ({
          value: sizeLevels,
          label: t('boardEditor.sizes.option', { sizeLevels }),
        }))}
        value={values.options.sizeLevels}
        onChange={sizeLevels => updateBoardOptions({ sizeLevels })}
      />
      {hasInactiveCustomSizes(values, getDefaultSizeItems(5)) && (
        <Banner
          icon={TriangleAlert}
          message={t('boardEditor.sizes.dropWarning')}
        />
      )}
      <ListCard>
        {getActiveItems(values, 'size').map((item, index) => (
          <ListRow
            key={item.id}
            kind="link"
            title={item.label === '' ? String(index + 1) : item.label}
            description={getAudioDetail(item.audioId).text}
            leading={
              <SizeSwatch
                levelIndex={getSizeShadeIndex(values, item.id)}
                size={40}
              />
            }
            onPress={() => openItemEditor(item)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
