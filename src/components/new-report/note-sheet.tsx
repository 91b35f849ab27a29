import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { navigateBack } from '@/ui/navigate-back';
import { Sheet } from '@/ui/sheet';

import { useNewReportStrings } from './new-report.i18n';

type NoteSheetProps = Omit<ComponentProps<typeof Sheet>, 'closeLabel'> & {
  hasUnsavedNote: boolean;
};

/** A sheet that asks before it discards a typed note. */
export function NoteSheet({ hasUnsavedNote, ...sheetProps }: NoteSheetProps): ReactElement {
  const t = useNewReportStrings();
  const tCommon = useCommonStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        closeLabel={tCommon('close')}
        onCloseRequest={hasUnsavedNote ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('discardTitle')}
        confirmLabel={t('discard')}
        cancelLabel={t('keepEditing')}
        isDestructive
        onConfirm={navigateBack}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
