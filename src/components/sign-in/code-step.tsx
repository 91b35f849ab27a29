import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVerifyCode } from '@/api/account';
import type { SentCode } from '@/api/account';
import { isTransientError } from '@/api/api-error';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useErrorMessage } from '@/hooks/use-error-message';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { spacing } from '@/ui/tokens';

import { CODE_LENGTH, CodeInput } from './code-input';
import { useSignInStrings } from './sign-in.i18n';
import { StepHeading } from './step-heading';
import { useCodeRequest } from './use-code-request';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ sentCode, onResent, onChangeEmail }: CodeStepProps): ReactElement {
  const t = useSignInStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const { email, lifetimeMin } = sentCode;
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const resend = useCodeRequest((newCode) => {
    setCode('');
    verification.reset();
    showToast(t('codeResent'), 'success');
    onResent(newCode);
  }, sentCode);
  const error = resend.error ?? verification.error;
  const canRetry = resend.error === null && isTransientError(verification.error);

  function verifyCode(fullCode: string): void {
    verification.mutate(fullCode, {
      onError: (refusal) => {
        if (!isTransientError(refusal)) {
          setCode('');
        }
      },
    });
  }

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      resend.reset();
      verifyCode(newCode);
    }
  }

  return (
    <Page
      backLabel={t('changeEmail')}
      onBack={onChangeEmail}
      footer={
        <Button
          label={resend.waitLabel ?? t('resendCode')}
          variant="secondary"
          isDisabled={resend.waitLabel !== undefined}
          isLoading={resend.isPending}
          onPress={() => resend.requestCode(email)}
        />
      }
    >
      <StepHeading
        mascotId="sparrow"
        mood={error ? 'sad' : 'happy'}
        title={t('codeTitle')}
        message={t('codeMessage', { email, lifetimeMin })}
      />
      <View style={styles.field}>
        <CodeInput
          label={t('code')}
          code={code}
          isInvalid={verification.isError && !isTransientError(verification.error)}
          onChange={changeCode}
        />
        {error ? (
          <Banner
            tone="danger"
            message={getErrorMessage(error)}
            action={
              canRetry ? { label: tCommon('retry'), onPress: () => verifyCode(code) } : undefined
            }
          />
        ) : (
          <Text aria-live="polite" color="textMuted" align="center">
            {t(verification.isPending ? 'verifying' : 'codeHint')}
          </Text>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.lg },
});
