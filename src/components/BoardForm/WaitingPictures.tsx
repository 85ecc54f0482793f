import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardValues } from '../../domain/boardDraft';
import {
  DEFAULT_FINISH_IMAGE_ID,
  DEFAULT_WAIT_IMAGE_ID,
} from '../../domain/waitTimer';
import { usePersistDrafts } from '../../hooks/usePersistDrafts';
import { updateBoardOptions } from '../../store/draftStore';
import { CARD_GAP, spacing } from '../../theme';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Picture } from '../Picture';
import { PictureField } from '../PictureField';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

const FIELDS = ['waitImageId', 'finishImageId'] as const;
type Field = (typeof FIELDS)[number];

const DEFAULT_IMAGE_IDS: Record<Field, string> = {
  waitImageId: DEFAULT_WAIT_IMAGE_ID,
  finishImageId: DEFAULT_FINISH_IMAGE_ID,
};

export function WaitingPictures({
  values: { options },
}: {
  values: BoardValues;
}): ReactNode {
  const { t } = useTranslation();
  const persistDrafts = usePersistDrafts();
  const [editedField, setEditedField] = useState<Field | null>(null);

  function setPicture(field: Field, imageId: string | null): void {
    updateBoardOptions({ [field]: imageId });
    setEditedField(null);
  }

  return (
    <Section title={t('boardEditor.pictures')}>
      <ListCard>
        {FIELDS.map(field => (
          <ListRow
            key={field}
            kind="link"
            title={t(`boardEditor.${field}`)}
            description={t(
              options[field] === null
                ? 'boardEditor.standardPicture'
                : 'boardEditor.chosenPicture',
            )}
            leading={
              <Picture
                imageId={options[field] ?? DEFAULT_IMAGE_IDS[field]}
                size={56}
                tile="always"
              />
            }
            onPress={() => setEditedField(field)}
          />
        ))}
      </ListCard>
      {editedField && (
        <Sheet
          title={t(`boardEditor.${editedField}`)}
          onClose={() => setEditedField(null)}
        >
          <View style={styles.sheet}>
            <Picture
              imageId={options[editedField] ?? DEFAULT_IMAGE_IDS[editedField]}
              size={120}
              tile="always"
              style={styles.preview}
            />
            <PictureField
              draftKey="board"
              onBeforeCapture={persistDrafts}
              onChange={imageId => setPicture(editedField, imageId)}
            />
            {options[editedField] !== null && (
              <Button
                variant="plain"
                icon={Undo2}
                label={t('boardEditor.useStandardPicture')}
                onPress={() => setPicture(editedField, null)}
              />
            )}
          </View>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.md, padding: CARD_GAP },
  preview: { alignSelf: 'center' },
});
