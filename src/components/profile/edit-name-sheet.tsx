import { useState } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { useCommonStrings } from '@/components/common/common.i18n';
import { DiscardDialog } from '@/components/common/discard-dialog';
import { useNameForm } from '@/components/sign-in/use-name-form';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { Sheet, SheetTextField } from '@/ui/sheet';

import { useProfileStrings } from './profile.i18n';

export function EditNameSheet(): ReactElement {
  const t = useProfileStrings();
  const tCommon = useCommonStrings();
  const currentName = useMe().data?.displayName ?? '';
  const { fieldProps, isSaving, saveName } = useNameForm(currentName, navigateBack);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanged = fieldProps.value !== currentName;
  return (
    <Sheet
      title={t('editName')}
      closeLabel={tCommon('close')}
      onCloseRequest={hasChanged ? () => setIsConfirmingDiscard(true) : undefined}
      footer={<Button label={t('save')} isLoading={isSaving} onPress={() => saveName()} />}
    >
      <SheetTextField {...fieldProps} onSubmitEditing={() => saveName()} />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        title={t('discardTitle')}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
