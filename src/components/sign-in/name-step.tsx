import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/settings/legal-links';
import { useNetworkId } from '@/stores/preferences-store';
import { Button } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';

import { useSignInStrings } from './sign-in.i18n';
import { StepHeading } from './step-heading';
import { useNameForm } from './use-name-form';

export function NameStep({ onChangeEmail }: { onChangeEmail: () => void }): ReactElement {
  const t = useSignInStrings();
  const networkId = useNetworkId();
  const { fieldProps, isSaving, saveName } = useNameForm('');
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitForm(): void {
    setHasSubmitted(true);
    if (hasAcceptedTerms) {
      saveName({ networkId, hasAcceptedTerms });
    } else {
      // The keyboard can cover the checkbox.
      Keyboard.dismiss();
    }
  }

  return (
    <Page
      backLabel={t('changeEmail')}
      onBack={onChangeEmail}
      footer={
        <>
          {hasSubmitted && !hasAcceptedTerms && (
            <Text role="alert" color="danger" align="center">
              {t('termsRequired')}
            </Text>
          )}
          <Button label={t('finish')} size="large" isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <StepHeading
        mascotId="cat"
        mood="celebrating"
        title={t('nameTitle')}
        message={t('nameMessage')}
      />
      <TextField {...fieldProps} autoFocus />
      <View style={styles.terms}>
        <ListGroup>
          <ListRow
            role="checkbox"
            title={t('acceptTerms')}
            titleLineCount={4}
            isSelected={hasAcceptedTerms}
            onPress={() => setHasAcceptedTerms(!hasAcceptedTerms)}
          />
        </ListGroup>
        <LegalLinks />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.xs },
});
