import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { MAX_PACK_NAME_LENGTH, useCreatePack } from '@/api/packs';
import { useCommonStrings } from '@/components/common/common.i18n';
import { DiscardDialog } from '@/components/common/discard-dialog';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { Sheet, SheetTextField } from '@/ui/sheet';

import { PackEmblem } from './pack-emblem';
import { usePackStrings } from './packs.i18n';

export function NewPackSheet(): ReactElement {
  const t = usePackStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const { name: initialText = '' } = useLocalSearchParams<{ name?: string }>();
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { mutate: createPack, reset, error, isPending } = useCreatePack();
  const name = text.trim().replaceAll(/\s+/g, ' ');
  const errorMessage = hasErrorCode(error, 'INVALID_REQUEST')
    ? t('nameInvalid')
    : getErrorMessage(error);

  function submitName(): void {
    if (isPending) return;
    createPack(name, {
      onSuccess: ({ id }) => {
        playSuccessHaptic();
        // On iOS, a page that replaces a modal route would be presented as a modal too.
        navigateBack();
        router.push(`/packs/${id}`);
      },
    });
  }

  return (
    <Sheet
      title={t('create')}
      closeLabel={tCommon('close')}
      onCloseRequest={text === initialText ? undefined : () => setIsConfirmingDiscard(true)}
      footer={<Button label={t('confirmCreate')} isLoading={isPending} onPress={submitName} />}
    >
      <View style={styles.emblem}>
        <PackEmblem name={name} size={80} />
      </View>
      <SheetTextField
        label={t('name')}
        hint={t('nameHint')}
        error={error ? errorMessage : undefined}
        maxCharacterCount={MAX_PACK_NAME_LENGTH}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          if (error) reset();
        }}
        onSubmitEditing={submitName}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        title={t('discardTitle')}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
});
