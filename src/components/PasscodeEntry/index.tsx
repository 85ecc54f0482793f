import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessExpiry } from '../../hooks/useAccessExpiry';
import type { Challenge } from '../../services/passcodeService';
import { Button } from '../Button';
import { NewPasscodeForm } from '../NewPasscodeForm';
import { ChallengePage } from './ChallengePage';

interface PasscodeEntryProps {
  isInOverlay?: boolean;
  onAuthorized(): void;
  onBack(): void;
}

/** The way through the lock: the code, or a new passcode after a reset or a lost keystore entry. */
export function PasscodeEntry({
  isInOverlay = false,
  onAuthorized,
  onBack,
}: PasscodeEntryProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'challenge' | 'reset' | 'replaceMissing'>(
    'challenge',
  );
  useAccessExpiry(step !== 'challenge', () => setStep('challenge'));

  function acceptChallenge(challenge: Challenge): void {
    if (challenge.kind === 'words' && challenge.isPasscodeMissing) {
      setStep('replaceMissing');
    } else {
      onAuthorized();
    }
  }

  if (step === 'challenge') {
    return (
      <ChallengePage
        isInOverlay={isInOverlay}
        onAccepted={acceptChallenge}
        onSetPasscode={() => setStep('reset')}
        onBack={onBack}
      />
    );
  }
  const isMissing = step === 'replaceMissing';
  return (
    <NewPasscodeForm
      instruction={isMissing ? t('passcode.missingInstruction') : undefined}
      isInOverlay={isInOverlay}
      footer={
        isMissing && (
          <Button
            variant="plain"
            size="compact"
            label={t('passcode.notNow')}
            onPress={onAuthorized}
          />
        )
      }
      onSaved={onAuthorized}
      onBack={onBack}
    />
  );
}
