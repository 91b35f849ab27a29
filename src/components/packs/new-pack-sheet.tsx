import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { MAX_PACK_NAME_LENGTH, useCreatePack } from '@/api/packs';
import { DraftSheet } from '@/components/common/draft-sheet';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { SheetTextField } from '@/ui/sheet';

import { PackEmblem } from './pack-emblem';
import { usePackStrings } from './packs.i18n';

export function NewPackSheet(): ReactElement {
  const t = usePackStrings();
  const getErrorMessage = useErrorMessage();
  const { name: initialText = '' } = useLocalSearchParams<{ name?: string }>();
  const [text, setText] = useState(initialText);
  const { mutate: createPack, reset, error, isPending } = useCreatePack();
  const name = text.trim().replaceAll(/\s+/g, ' ');
  const errorMessage = hasErrorCode(error, 'INVALID_REQUEST')
    ? t('nameInvalid')
    : getErrorMessage(error);

  function submitName(): void {
    if (isPending) {
      return;
    }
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
    <DraftSheet
      title={t('create')}
      discardTitle={t('discardTitle')}
      hasUnsavedText={text !== initialText}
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
          if (error) {
            reset();
          }
        }}
        onSubmitEditing={submitName}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
});
