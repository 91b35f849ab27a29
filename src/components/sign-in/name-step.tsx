import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLegalStrings } from '@/components/settings/legal.i18n';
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

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function NameStep({ onChangeEmail }: { onChangeEmail: () => void }): ReactElement {
  const t = useSignInStrings();
  const tLegal = useLegalStrings();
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
        <View style={styles.links}>
          {LEGAL_DOCUMENTS.map((document) => (
            <Button
              key={document}
              label={tLegal(document)}
              variant="ghost"
              size="small"
              icon="open-in-new"
              iconPosition="end"
              onPress={() => router.push(`/settings/${document}`)}
            />
          ))}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
