import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPasscode } from '../../hooks/queries/lockQueries';
import { showToast } from '../../store/toastStore';
import { KeypadPage } from '../KeypadPage';

interface NewPasscodeFormProps {
  /** Replaces the first instruction. */
  instruction?: string;
  isInOverlay?: boolean;
  footer?: ReactNode;
  onSaved(): void;
  onBack(): void;
}

/** Takes a new passcode twice and saves it. */
export function NewPasscodeForm({
  instruction,
  onSaved,
  ...pageProps
}: NewPasscodeFormProps): ReactNode {
  const { t } = useTranslation();
  const setPasscode = useSetPasscode();
  const [firstCode, setFirstCode] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function submitCode(code: string): void {
    setHasMismatch(firstCode !== null && code !== firstCode);
    if (code !== firstCode) {
      setFirstCode(firstCode === null ? code : null);
      return;
    }
    setPasscode.mutate(code, {
      onSuccess() {
        showToast(t('passcode.saved'));
        onSaved();
      },
    });
  }

  return (
    <KeypadPage
      title={t(
        firstCode === null ? 'passcode.newTitle' : 'passcode.repeatTitle',
      )}
      instruction={
        firstCode === null
          ? (instruction ?? t('passcode.newInstruction'))
          : t('passcode.repeatInstruction')
      }
      error={hasMismatch ? t('passcode.mismatch') : undefined}
      isBusy={setPasscode.isPending}
      onSubmit={submitCode}
      {...pageProps}
    />
  );
}
