import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemValues } from '../../domain/itemDraft';
import { getStockImageId } from '../../domain/stockIds';
import { ITEM_CATEGORIES, type ItemCategory } from '../../domain/types';
import { useProfiles } from '../../hooks/queries/profileQueries';
import { updateItemValues } from '../../store/draftStore';
import { ActionSheet } from '../ActionSheet';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Picture } from '../Picture';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SelectButton } from '../SelectButton';

interface LibraryOptionsProps {
  values: ItemValues;
  /** True for a board's item, which goes to the library only on request. */
  isOptional: boolean;
}

const CATEGORY_IMAGE_KEYS: Record<ItemCategory, string> = {
  routine: 'wake_up',
  hygiene: 'wash_hands',
  clothes: 'shirt',
  food: 'cereal',
  school: 'school',
  play: 'play',
  places: 'car',
  people: 'family',
  chores: 'tidy_up',
  health: 'doctor',
  feelings: 'happy',
  calming: 'deep_breaths',
};

export function LibraryOptions({
  values,
  isOptional,
}: LibraryOptionsProps): ReactNode {
  const { t } = useTranslation();
  const hasSeveralProfiles = useProfiles().length > 1;
  const [isCategoryMenuOpen, setIsCategoryMenuOpen] = useState(false);
  const categoryName = t(`categories.${values.category}`);

  return (
    <>
      {isOptional && (
        <ListCard>
          <ListRow
            kind="switch"
            icon={BookmarkPlus}
            title={t('itemEditor.saveToLibrary')}
            description={t('itemEditor.saveToLibraryDescription')}
            isChecked={values.isSavedToLibrary}
            onPress={() =>
              updateItemValues(({ isSavedToLibrary }) => ({
                isSavedToLibrary: !isSavedToLibrary,
              }))
            }
          />
        </ListCard>
      )}
      {values.isSavedToLibrary && (
        <Section title={t('itemEditor.category')}>
          <SelectButton
            label={t('itemEditor.categoryValue', { category: categoryName })}
            value={categoryName}
            onPress={() => setIsCategoryMenuOpen(true)}
          />
        </Section>
      )}
      {values.isSavedToLibrary && hasSeveralProfiles && (
        <Section title={t('itemEditor.audience')}>
          <SegmentedControl
            label={t('itemEditor.audience')}
            options={[
              { value: false, label: t('itemEditor.thisChild') },
              { value: true, label: t('itemEditor.allChildren') },
            ]}
            value={values.isSharedWithAllProfiles}
            onChange={isSharedWithAllProfiles =>
              updateItemValues(() => ({ isSharedWithAllProfiles }))
            }
          />
        </Section>
      )}
      {isCategoryMenuOpen && (
        <ActionSheet
          title={t('itemEditor.category')}
          actions={ITEM_CATEGORIES.map(category => ({
            kind: 'radio',
            title: t(`categories.${category}`),
            leading: (
              <Picture
                imageId={getStockImageId(CATEGORY_IMAGE_KEYS[category])}
                size={36}
              />
            ),
            isChecked: category === values.category,
            onPress: () => updateItemValues(() => ({ category })),
          }))}
          onClose={() => setIsCategoryMenuOpen(false)}
        />
      )}
    </>
  );
}
