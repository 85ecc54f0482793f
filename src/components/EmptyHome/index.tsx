import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { CardFan } from '../CardFan';
import { StatusMessage } from '../StatusMessage';

interface EmptyHomeProps {
  isLocked: boolean;
  onCreate(): void;
  onImport(): void;
}

export function EmptyHome({
  isLocked,
  onCreate,
  onImport,
}: EmptyHomeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      artwork={<CardFan imageKeys={['brush_teeth', 'wait', 'happy']} />}
      title={t('home.emptyTitle')}
      message={t(isLocked ? 'home.emptyLockedMessage' : 'home.emptyMessage')}
    >
      {!isLocked && (
        <>
          <Button label={t('home.newBoard')} icon={Plus} onPress={onCreate} />
          <Button
            variant="outlined"
            label={t('home.importBoard')}
            icon={Download}
            onPress={onImport}
          />
        </>
      )}
    </StatusMessage>
  );
}
