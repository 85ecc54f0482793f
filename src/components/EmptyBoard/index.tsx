import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getStockAudioId } from '../../domain/stockIds';
import type { Board } from '../../domain/types';
import { useIsLocked } from '../../hooks/useLock';
import { useOpenBoardEditor } from '../../hooks/useOpenBoardEditor';
import { useVoice } from '../../hooks/useVoice';
import { BirdLogo } from '../BirdLogo';
import { Button } from '../Button';
import { PlayerFrame } from '../PlayerFrame';
import { StatusMessage } from '../StatusMessage';

/** What a player shows for a board that has nothing to play. */
export function EmptyBoard({ board }: { board: Board }): ReactNode {
  const { t } = useTranslation();
  const playVoice = useVoice();
  const isLocked = useIsLocked();
  const openBoardEditor = useOpenBoardEditor();

  useEffect(
    () => playVoice(getStockAudioId('prompt_nothing_here')),
    [playVoice],
  );

  return (
    <PlayerFrame title={board.name}>
      <StatusMessage
        artwork={<BirdLogo size={128} />}
        title={t('player.emptyTitle')}
        message={t('player.emptyMessage')}
      >
        {!isLocked && (
          <Button
            label={t('player.addPictures')}
            icon={Pencil}
            onPress={() => openBoardEditor(board.id)}
          />
        )}
      </StatusMessage>
    </PlayerFrame>
  );
}
