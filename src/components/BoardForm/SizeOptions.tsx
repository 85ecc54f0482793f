import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDefaultSizeItems } from '../../assets/readyMadeBoards';
import {
  type BoardValues,
  getActiveItems,
  hasInactiveCustomSizes,
} from '../../domain/boardDraft';
import { useOpenBoardItemEditor } from '../../hooks/useOpenBoardItemEditor';
import { updateBoardOptions } from '../../store/draftStore';
import { radii, useTheme } from '../../theme';
import { Banner } from '../Banner';
import { Illustration } from '../Illustration';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { getAudioDetail } from './getAudioDetail';

const SIZE_LEVEL_COUNTS = [3, 5] as const;

const SMALLEST_FACE_SIZE = 14;
const FACE_SIZE_STEP = 5;

export function SizeOptions({ values }: { values: BoardValues }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openItemEditor = useOpenBoardItemEditor();
  function renderSwatch(levelIndex: number): ReactNode {
    const size = SMALLEST_FACE_SIZE + levelIndex * FACE_SIZE_STEP;
    return (
      <View
        style={[
          styles.swatch,
          { backgroundColor: colors.sizeLevels[levelIndex] },
        ]}
      >
        <Illustration imageKey="happy" size={size} />
      </View>
    );
  }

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
            leading={renderSwatch(values.items.size.indexOf(item))}
            onPress={() => openItemEditor(item)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    borderRadius: radii.md,
    justifyContent: 'center',
    minHeight: 40,
    width: 40,
  },
});
