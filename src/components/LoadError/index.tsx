import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { StatusMessage } from '../StatusMessage';

interface LoadErrorProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function LoadError({
  title,
  message,
  onRetry,
}: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      artwork={<Illustration imageKey="ui_bandage" size={112} />}
      title={title ?? t('errors.loadTitle')}
      message={message ?? t('errors.loadMessage')}
    >
      <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
    </StatusMessage>
  );
}
