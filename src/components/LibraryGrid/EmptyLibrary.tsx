import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { StatusMessage } from '../StatusMessage';

interface EmptyLibraryProps {
  /** Blank when the list is empty because the adult has no own items yet. */
  searchText: string;
  onCreate?(label: string): void;
}

export function EmptyLibrary({
  searchText,
  onCreate,
}: EmptyLibraryProps): ReactNode {
  const { t } = useTranslation();
  const label = Array.from(searchText.trim())
    .slice(0, MAX_LABEL_LENGTH)
    .join('');
  const isSearch = label !== '';
  const searchMessage = onCreate
    ? 'library.noResultsMessage'
    : 'library.noStockResultsMessage';
  return (
    <StatusMessage
      artwork={
        <Illustration
          imageKey={isSearch ? 'ui_search' : 'ui_package'}
          size={96}
        />
      }
      title={t(isSearch ? 'library.noResultsTitle' : 'library.noOwnItemsTitle')}
      message={t(isSearch ? searchMessage : 'library.noOwnItemsMessage')}
    >
      {onCreate && (
        <Button
          label={
            isSearch ? t('library.create', { label }) : t('library.createFirst')
          }
          icon={Plus}
          onPress={() => onCreate(label)}
        />
      )}
    </StatusMessage>
  );
}
