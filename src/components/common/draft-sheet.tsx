import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';

import { ConfirmDialog } from '@/ui/confirm-dialog';
import { navigateBack } from '@/ui/navigate-back';
import { Sheet } from '@/ui/sheet';

import { useCommonStrings } from './common.i18n';

type DraftSheetProps = Omit<ComponentProps<typeof Sheet>, 'closeLabel'> & {
  hasUnsavedText: boolean;
  discardTitle: string;
};

/** A sheet that asks before it discards typed text. */
export function DraftSheet({
  hasUnsavedText,
  discardTitle,
  ...sheetProps
}: DraftSheetProps): ReactElement {
  const t = useCommonStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        closeLabel={t('close')}
        onCloseRequest={hasUnsavedText ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={discardTitle}
        confirmLabel={t('discard')}
        cancelLabel={t('keepEditing')}
        isDestructive
        onConfirm={navigateBack}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
