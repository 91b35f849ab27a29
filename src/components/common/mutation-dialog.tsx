import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { useErrorMessage } from '@/hooks/use-error-message';
import { Banner } from '@/ui/banner';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { showToast } from '@/ui/toast-store';

import { useCommonStrings } from './common.i18n';

type DialogContent = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'isVisible' | 'title' | 'message' | 'confirmLabel' | 'illustration' | 'children'
>;

interface MutationDialogProps extends DialogContent {
  mutation: UseMutationResult<unknown, Error, void>;
  successMessage: string;
  onClose: () => void;
  onSuccess?: () => void;
}

/** Confirms a destructive request, and stays open with the error if it fails. */
export function MutationDialog({
  mutation,
  successMessage,
  onClose,
  onSuccess,
  children,
  ...content
}: MutationDialogProps): ReactElement {
  const t = useCommonStrings();
  const getErrorMessage = useErrorMessage();

  function finishMutation(): void {
    onClose();
    showToast(successMessage);
    onSuccess?.();
  }

  return (
    <ConfirmDialog
      {...content}
      cancelLabel={t('cancel')}
      isDestructive
      isLoading={mutation.isPending}
      // The request can unmount this dialog, which would cancel the callbacks of `mutate`.
      onConfirm={() => void mutation.mutateAsync().then(finishMutation, () => undefined)}
      onCancel={() => {
        mutation.reset();
        onClose();
      }}
    >
      {children}
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
    </ConfirmDialog>
  );
}
