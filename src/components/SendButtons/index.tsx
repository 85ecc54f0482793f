import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileSender } from '../../hooks/useFileSender';
import { useLayout } from '../../hooks/useLayout';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { TaskProgress } from '../TaskProgress';

/** The footer of a screen that sends a file, with its progress and its failure. */
export function SendButtons({ sender }: { sender: FileSender }): ReactNode {
  const { t } = useTranslation();
  const { sendFile, pendingDestination, progress, errorMessage } = sender;
  const { isShort } = useLayout();
  const size = isShort ? 'compact' : 'regular';
  return (
    <>
      {errorMessage !== null && (
        <Banner tone="error" icon={CircleAlert} message={errorMessage} />
      )}
      {pendingDestination !== null && progress > 0 && (
        <Card>
          <TaskProgress label={t('share.preparing')} progress={progress} />
        </Card>
      )}
      <ButtonRow isCompact={isShort}>
        <Button
          variant="outlined"
          size={size}
          label={t('share.save')}
          isBusy={pendingDestination === 'save'}
          isDisabled={pendingDestination === 'share'}
          onPress={() => sendFile('save')}
        />
        <Button
          size={size}
          label={t('share.share')}
          icon={Share2}
          isBusy={pendingDestination === 'share'}
          isDisabled={pendingDestination === 'save'}
          onPress={() => sendFile('share')}
        />
      </ButtonRow>
    </>
  );
}
