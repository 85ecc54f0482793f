import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardValues } from '../../domain/boardDraft';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { BoardPicture, type ImageField } from './BoardPicture';

interface BoardPicturesProps {
  values: BoardValues;
  onEdit(field: ImageField): void;
}

/** The pictures that belong to the board and not to one of its items. */
export function BoardPictures({
  values,
  onEdit,
}: BoardPicturesProps): ReactNode {
  const { t } = useTranslation();
  const { options } = values;
  const fields: ImageField[] =
    options.type === 'waiting'
      ? ['waitImageId', 'finishImageId', 'coverImageId']
      : ['coverImageId'];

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
            leading={<BoardPicture values={values} field={field} size={56} />}
            onPress={() => onEdit(field)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
