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
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { getAudioDetail } from './getAudioDetail';

const SIZE_LEVEL_COUNTS = [3, 5] as const;

export function SizeOptions({ values }: { values: BoardValues }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
              <View
                style={[
                  styles.number,
                  {
                    backgroundColor:
                      colors.sizeLevels[values.items.size.indexOf(item)],
                  },
                ]}
              >
                <AppText variant="label" color="onTile">
                  {index + 1}
                </AppText>
              </View>
            }
            onPress={() => openItemEditor(item)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    borderRadius: radii.md,
    justifyContent: 'center',
    minHeight: 40,
    width: 40,
  },
});
