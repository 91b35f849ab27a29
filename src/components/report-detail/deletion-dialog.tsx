import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Banner } from '@/ui/banner';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { showToast } from '@/ui/toast-store';

import { useReportDetailStrings } from './report-detail.i18n';

export interface DeletionDialogProps {
  subject: 'report' | 'comment';
  deletion: UseMutationResult<unknown, Error, void>;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletionDialog({
  subject,
  deletion,
  isVisible,
  onClose,
  onDeleted,
}: DeletionDialogProps): ReactElement {
  const t = useReportDetailStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();

  function finishDeletion(): void {
    onClose();
    showToast(t(`deleted.${subject}`));
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`deleteTitle.${subject}`)}
      message={t(`deleteMessage.${subject}`)}
      confirmLabel={t('delete')}
      cancelLabel={tCommon('cancel')}
      isDestructive
      isLoading={deletion.isPending}
      // The deletion can unmount this dialog, which would cancel the callbacks of `mutate`.
      onConfirm={() => void deletion.mutateAsync().then(finishDeletion, () => undefined)}
      onCancel={() => {
        deletion.reset();
        onClose();
      }}
    >
      {deletion.isError && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
    </ConfirmDialog>
  );
}
