import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/ui/confirm-dialog';
import { navigateBack } from '@/ui/navigate-back';

import { useCommonStrings } from './common.i18n';

interface DiscardDialogProps {
  isVisible: boolean;
  title: string;
  onCancel: () => void;
}

/** Asks before a sheet closes and loses its typed text. */
export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const t = useCommonStrings();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onConfirm={navigateBack}
    />
  );
}
