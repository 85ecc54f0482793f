import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { WaitTimer } from '../../domain/types';
import { useBoard } from '../../hooks/queries/boardQueries';
import { useCurrentProfile } from '../../hooks/queries/profileQueries';
import { useServices } from '../../hooks/useServices';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import { Overlay } from '../Overlay';
import { type FinishContent, FinishView } from './FinishView';
import { getFinishContent } from './getFinishContent';

const COOLDOWN_MS = 800;

function VisibleFinish({
  boardId,
  ...content
}: FinishContent & { boardId: string }): ReactNode {
  const { timers } = useServices();
  const { guardTap, startCooldown } = useTapCooldown(COOLDOWN_MS);
  const { title, message } = content;

  useLayoutEffect(startCooldown, [startCooldown]);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  function dismissFinish(): void {
    guardTap(() => timers.dismissFinish(boardId));
  }

  return (
    <Overlay isUrgent onClose={dismissFinish}>
      <FinishView {...content} onDone={dismissFinish} />
    </Overlay>
  );
}

export function FinishOverlay({ timer }: { timer: WaitTimer }): ReactNode {
  const profileId = useCurrentProfile().id;
  const { data: content = null, isPending } = useBoard(timer.boardId);
  if (isPending) {
    return null;
  }
  return (
    <VisibleFinish
      boardId={timer.boardId}
      {...getFinishContent(timer, content, profileId)}
    />
  );
}
