import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChildProfile } from '../../domain/types';
import { getProfileName } from '../../utils/getProfileName';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface CopyTargetSheetProps {
  profiles: readonly ChildProfile[];
  onCopy(profileIds: readonly string[]): void;
  onClose(): void;
}

export function CopyTargetSheet({
  profiles,
  onCopy,
  onClose,
}: CopyTargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);

  function toggleProfile(profileId: string): void {
    setSelectedIds(ids =>
      ids.includes(profileId)
        ? ids.filter(id => id !== profileId)
        : [...ids, profileId],
    );
  }

  function copyAndClose(): void {
    onClose();
    onCopy(selectedIds);
  }

  return (
    <Sheet
      title={t('home.copyToChildren')}
      onClose={onClose}
      footer={
        <Button
          label={t('home.copy')}
          isDisabled={selectedIds.length === 0}
          onPress={copyAndClose}
        />
      }
    >
      {profiles.map(profile => (
        <ListRow
          key={profile.id}
          kind="checkbox"
          title={getProfileName(profile)}
          leading={<Avatar imageId={profile.imageId} size={44} />}
          isChecked={selectedIds.includes(profile.id)}
          onPress={() => toggleProfile(profile.id)}
        />
      ))}
    </Sheet>
  );
}
