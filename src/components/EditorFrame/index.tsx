import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CAPTURE_MUTATION_KEY } from '../../hooks/queries/queryKeys';
import { useLayout } from '../../hooks/useLayout';
import { AppBar } from '../AppBar';
import { Button } from '../Button';
import { Screen } from '../Screen';

interface EditorFrameProps {
  title: string;
  isSaving: boolean;
  onBack(): void;
  onSave(): void;
  /** Without it, `children` scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The `Screen` of an editor, with Back and Save. */
export function EditorFrame({
  title,
  isSaving,
  onBack,
  onSave,
  ...screenProps
}: EditorFrameProps): ReactNode {
  const { t } = useTranslation();
  const { isMainButtonInHeader } = useLayout();
  // A photo or recording joins the draft only once it is stored.
  const isCapturing = useIsMutating({ mutationKey: CAPTURE_MUTATION_KEY }) > 0;
  const saveButton = (
    <Button
      label={t('common.save')}
      size={isMainButtonInHeader ? 'compact' : 'regular'}
      isBusy={isSaving || isCapturing}
      onPress={onSave}
    />
  );
  return (
    <Screen
      header={
        <AppBar
          title={title}
          onBack={onBack}
          actions={isMainButtonInHeader && saveButton}
        />
      }
      footer={!isMainButtonInHeader && saveButton}
      {...screenProps}
    />
  );
}
