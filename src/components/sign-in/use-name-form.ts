import { useState } from 'react';

import { MAX_DISPLAY_NAME_LENGTH, useUpdateMe } from '@/api/account';
import { hasErrorCode } from '@/api/api-error';
import type { Schemas } from '@/api/schemas';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { TextFieldProps } from '@/ui/text-field';

import { useSignInStrings } from './sign-in.i18n';

interface NameForm {
  fieldProps: TextFieldProps;
  isSaving: boolean;
  /** Saves the name in one request with `otherChanges`. */
  saveName: (otherChanges?: Schemas['UserUpdate']) => void;
}

export function useNameForm(initialName: string, onSaved?: () => void): NameForm {
  const t = useSignInStrings();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState(initialName);
  const { mutate, reset, error, isPending } = useUpdateMe();
  const errorMessage = hasErrorCode(error, 'INVALID_REQUEST')
    ? t('nameInvalid')
    : getErrorMessage(error);

  return {
    fieldProps: {
      label: t('name'),
      hint: t('nameHint'),
      error: error ? errorMessage : undefined,
      maxCharacterCount: MAX_DISPLAY_NAME_LENGTH,
      value: text,
      onChangeText: (newText) => {
        setText(newText);
        if (error) {
          reset();
        }
      },
      autoCapitalize: 'words',
      autoCorrect: false,
      returnKeyType: 'done',
    },
    isSaving: isPending,
    saveName: (otherChanges) => {
      if (isPending) {
        return;
      }
      const displayName = text.trim().replaceAll(/\s+/g, ' ');
      mutate({ ...otherChanges, displayName }, { onSuccess: onSaved });
    },
  };
}
