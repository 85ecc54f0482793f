import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BoardValues,
  getMaxItemCount,
  type ListRole,
} from '../../domain/boardDraft';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';

interface ListHeaderProps {
  values: BoardValues;
  roles: readonly ListRole[];
  role: ListRole;
  onRoleChange(role: ListRole): void;
}

export function ListHeader({
  values,
  roles,
  role,
  onRoleChange,
}: ListHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {roles.length > 1 && (
        <SegmentedControl
          label={t('boardEditor.listSelector')}
          options={roles.map(value => ({
            value,
            label: t(`boardEditor.lists.${value}.title`),
          }))}
          value={role}
          onChange={onRoleChange}
        />
      )}
      <Section
        title={t(`boardEditor.lists.${role}.title`)}
        detail={t('boardEditor.count', {
          itemCount: values.items[role].length,
          maxCount: getMaxItemCount(values, role),
        })}
      />
    </>
  );
}
