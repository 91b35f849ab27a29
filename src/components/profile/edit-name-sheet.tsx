import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { DraftSheet } from '@/components/common/draft-sheet';
import { useNameForm } from '@/components/sign-in/use-name-form';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { SheetTextField } from '@/ui/sheet';

import { useProfileStrings } from './profile.i18n';

export function EditNameSheet(): ReactElement {
  const t = useProfileStrings();
  const currentName = useMe().data?.displayName ?? '';
  const { fieldProps, isSaving, saveName } = useNameForm(currentName, navigateBack);
  const hasChanged = fieldProps.value !== currentName;
  return (
    <DraftSheet
      title={t('editName')}
      discardTitle={t('discardTitle')}
      hasUnsavedText={hasChanged}
      footer={<Button label={t('save')} isLoading={isSaving} onPress={() => saveName()} />}
    >
      <SheetTextField {...fieldProps} onSubmitEditing={() => saveName()} />
    </DraftSheet>
  );
}
