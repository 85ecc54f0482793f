import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getStarterTemplate } from '../assets/readyMadeBoards';
import { AppBar } from '../components/AppBar';
import { BoardTypePicker } from '../components/BoardTypePicker';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { ReadyMadeBoards } from '../components/ReadyMadeBoards';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { MAX_BOARD_NAME_LENGTH } from '../domain/limits';
import type { BoardType } from '../domain/types';
import { useCurrentProfile } from '../hooks/queries/profileQueries';
import { useDraftExit } from '../hooks/useDraftExit';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/routes';
import { startNewBoardDraft } from '../store/draftStore';
import { resetNewBoardForm, useNewBoardStore } from '../store/newBoardStore';
import { getNameError } from '../utils/getNameError';

export function NewBoardScreen({
  navigation,
}: RootScreenProps<'NewBoard'>): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const profileId = useCurrentProfile().id;
  const { type, name, hasStockItems } = useNewBoardStore();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameInput = useRef<TextInput>(null);
  const exitScreen = useDraftExit(name.trim() !== '', resetNewBoardForm);
  const nameError = getNameError(name, MAX_BOARD_NAME_LENGTH);

  function createBoard(boardType: BoardType): void {
    setHasSubmitted(true);
    if (nameError) {
      // The field scrolls into view when it gains the focus, which it may already have.
      nameInput.current?.blur();
      nameInput.current?.focus();
      return;
    }
    const { options, items } = getStarterTemplate(boardType, hasStockItems);
    startNewBoardDraft(profileId, {
      options: { ...options, name: name.trim() },
      items,
    });
    exitScreen(() => navigation.replace('BoardEditor'));
  }

  // In a short window a footer above the keyboard would hide the name field.
  const createButton = type && (
    <Button
      label={t('newBoard.create')}
      size={isShort ? 'compact' : 'regular'}
      onPress={() => createBoard(type)}
    />
  );
  return (
    <Screen
      isScrollable
      header={
        <AppBar
          title={t('newBoard.title')}
          onBack={navigation.goBack}
          actions={isShort && createButton}
        />
      }
      footer={!isShort && createButton}
    >
      <Section title={t('newBoard.ownTitle')}>
        <BoardTypePicker
          selectedType={type}
          onSelect={selectedType =>
            useNewBoardStore.setState({ type: selectedType })
          }
        />
      </Section>
      {type && (
        <Columns
          first={
            <TextField
              ref={nameInput}
              autoFocus
              label={t('common.name')}
              placeholder={t(`newBoard.namePlaceholders.${type}`)}
              value={name}
              characterLimit={MAX_BOARD_NAME_LENGTH}
              error={hasSubmitted ? nameError : null}
              returnKeyType="done"
              onChangeText={text => useNewBoardStore.setState({ name: text })}
            />
          }
          second={
            <Section title={t('newBoard.pictures')}>
              <ListCard>
                <ListRow
                  kind="checkbox"
                  title={t('newBoard.stockItems')}
                  isChecked={hasStockItems}
                  onPress={() =>
                    useNewBoardStore.setState({ hasStockItems: !hasStockItems })
                  }
                />
              </ListCard>
            </Section>
          }
        />
      )}
      <Section title={t('newBoard.readyMadeTitle')}>
        <ReadyMadeBoards
          onAdded={boardId =>
            exitScreen(() => navigation.replace('Player', { boardId }))
          }
        />
      </Section>
    </Screen>
  );
}
