import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChallenge,
  useEntryStatus,
  useVerifyCode,
} from '../../hooks/queries/lockQueries';
import type { Challenge } from '../../services/passcodeService';
import { AppBar } from '../AppBar';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { KeypadPage } from '../KeypadPage';
import { Screen } from '../Screen';
import { StatusMessage } from '../StatusMessage';
import { ResetControls } from './ResetControls';

interface ChallengePageProps {
  isInOverlay: boolean;
  onAccepted(challenge: Challenge): void;
  onSetPasscode(): void;
  onBack(): void;
}

/** Asks for the passcode or the spelled-out digits. */
export function ChallengePage({
  isInOverlay,
  onAccepted,
  onSetPasscode,
  onBack,
}: ChallengePageProps): ReactNode {
  const { t } = useTranslation();
  const { data: challenge, isError, isFetching, refetch } = useChallenge();
  const status = useEntryStatus();
  const verifyCode = useVerifyCode();
  const [isRejected, setIsRejected] = useState(false);
  const blockSeconds = Math.ceil((status?.blockRemainingMs ?? 0) / 1000);
  const isBlocked = blockSeconds > 0;
  if (isBlocked && isRejected) {
    setIsRejected(false);
  }

  function submitCode(code: string): void {
    if (!challenge) {
      return;
    }
    verifyCode.mutate(
      { challenge, code },
      {
        onSuccess(verification) {
          if (verification === 'accepted') {
            onAccepted(challenge);
            return;
          }
          setIsRejected(verification === 'rejected');
          refetch();
        },
      },
    );
  }

  function getError(): string | undefined {
    if (isBlocked) {
      return t('passcode.blocked', { seconds: blockSeconds });
    }
    if (isRejected) {
      return t(
        challenge?.kind === 'words' ? 'passcode.wrongWords' : 'passcode.wrong',
      );
    }
    return undefined;
  }

  const resetControls = status && (
    <ResetControls
      resetRemainingMs={status.resetRemainingMs}
      onSetPasscode={onSetPasscode}
    />
  );

  if (isError || challenge?.kind === 'unreadable') {
    return (
      <Screen header={<AppBar title="" onBack={onBack} />}>
        <StatusMessage
          artwork={<Illustration imageKey="ui_lock" size={96} />}
          title={t('passcode.unreadableTitle')}
          message={t('passcode.unreadableMessage')}
        >
          <Button
            variant="contrast"
            label={t('common.retry')}
            isBusy={isFetching}
            onPress={refetch}
          />
          {resetControls}
        </StatusMessage>
      </Screen>
    );
  }

  const words =
    challenge?.kind === 'words'
      ? challenge.digits
          .map(digit => t(`passcode.digitWords.${digit}`))
          .join(', ')
      : undefined;
  return (
    <KeypadPage
      title={t('passcode.title')}
      instruction={
        challenge
          ? t(`passcode.instructions.${challenge.kind}`)
          : t('common.loading')
      }
      words={words}
      error={getError()}
      isDisabled={isBlocked}
      isBusy={!challenge || verifyCode.isPending}
      isInOverlay={isInOverlay}
      footer={challenge?.kind === 'passcode' && resetControls}
      onSubmit={submitCode}
      onBack={onBack}
    />
  );
}
