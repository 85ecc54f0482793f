import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardValues } from '../../domain/boardDraft';
import { getThumbnailId } from '../../domain/boardTemplate';
import {
  DEFAULT_FINISH_IMAGE_ID,
  DEFAULT_WAIT_IMAGE_ID,
} from '../../domain/waitTimer';
import { usePersistDrafts } from '../../hooks/usePersistDrafts';
import { updateBoardOptions } from '../../store/draftStore';
import { CARD_GAP, spacing } from '../../theme';
import { BoardThumbnail } from '../BoardThumbnail';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Picture } from '../Picture';
import { PictureField } from '../PictureField';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

type Field = 'coverImageId' | 'waitImageId' | 'finishImageId';

const DEFAULT_IMAGE_IDS = {
  waitImageId: DEFAULT_WAIT_IMAGE_ID,
  finishImageId: DEFAULT_FINISH_IMAGE_ID,
};
const THUMBNAIL_PICTURE_RATIO = 0.75;

interface FieldPreviewProps {
  values: BoardValues;
  field: Field;
  size: number;
}

/** What the child sees for `field`, whether it is set or not. */
function FieldPreview({
  values: { options, items },
  field,
  size,
}: FieldPreviewProps): ReactNode {
  return field === 'coverImageId' ? (
    <BoardThumbnail
      type={options.type}
      imageId={getThumbnailId({ options, items: Object.values(items).flat() })}
      pictureSize={size * THUMBNAIL_PICTURE_RATIO}
      style={{ height: size, width: size }}
    />
  ) : (
    <Picture
      imageId={options[field] ?? DEFAULT_IMAGE_IDS[field]}
      size={size}
      tile="always"
    />
  );
}

/** The pictures that belong to the board and not to one of its items. */
export function BoardPictures({ values }: { values: BoardValues }): ReactNode {
  const { options } = values;
  const fields: Field[] =
    options.type === 'waiting'
      ? ['waitImageId', 'finishImageId', 'coverImageId']
      : ['coverImageId'];
  const { t } = useTranslation();
  const persistDrafts = usePersistDrafts();
  const [editedField, setEditedField] = useState<Field | null>(null);

  function setPicture(field: Field, imageId: string | null): void {
    updateBoardOptions({ [field]: imageId });
    setEditedField(null);
  }

  return (
    <Section title={t('boardEditor.pictures', { count: fields.length })}>
      <ListCard>
        {fields.map(field => (
          <ListRow
            key={field}
            kind="link"
            title={t(`boardEditor.${field}`)}
            description={t(
              options[field] === null
                ? 'boardEditor.standardPicture'
                : 'boardEditor.chosenPicture',
            )}
            leading={<FieldPreview values={values} field={field} size={56} />}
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
            <View style={styles.preview}>
              <FieldPreview values={values} field={editedField} size={120} />
            </View>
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
