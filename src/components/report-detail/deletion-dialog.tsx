import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MutationDialog } from '@/components/common/mutation-dialog';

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
  return (
    <MutationDialog
      isVisible={isVisible}
      title={t(`deleteTitle.${subject}`)}
      message={t(`deleteMessage.${subject}`)}
      confirmLabel={t('delete')}
      successMessage={t(`deleted.${subject}`)}
      mutation={deletion}
      onClose={onClose}
      onSuccess={onDeleted}
    />
  );
}
