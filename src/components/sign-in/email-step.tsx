import { useState } from 'react';
import type { ReactElement } from 'react';

import type { SentCode } from '@/api/account';
import { hasErrorCode } from '@/api/api-error';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { TextField } from '@/ui/text-field';

import { useSignInStrings } from './sign-in.i18n';
import { StepHeading } from './step-heading';
import { useCodeRequest } from './use-code-request';

interface EmailStepProps {
  /** The code that the rider came back from, if any. */
  previousCode: SentCode | undefined;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ previousCode, onSent }: EmailStepProps): ReactElement {
  const t = useSignInStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState(previousCode?.email ?? '');
  const { requestCode, waitLabel, isPending, error, reset } = useCodeRequest(onSent);
  const errorMessage = hasErrorCode(error, 'INVALID_REQUEST')
    ? t('emailInvalid')
    : getErrorMessage(error);

  function submitEmail(): void {
    const email = text.trim().toLowerCase();
    if (email === previousCode?.email) {
      onSent(previousCode);
    } else {
      requestCode(email);
    }
  }

  return (
    <Page
      backLabel={tCommon('back')}
      footer={
        <Button
          label={waitLabel ?? t('sendCode')}
          size="large"
          isDisabled={waitLabel !== undefined}
          isLoading={isPending}
          onPress={submitEmail}
        />
      }
    >
      <StepHeading mascotId="pigeon" title={t('emailTitle')} message={t('emailMessage')} />
      <TextField
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        hint={t('emailHint')}
        error={error ? errorMessage : undefined}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          if (error) {
            reset();
          }
        }}
        onSubmitEditing={submitEmail}
        submitBehavior="submit"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        autoFocus
      />
    </Page>
  );
}
