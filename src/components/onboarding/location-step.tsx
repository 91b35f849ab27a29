import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonStrings } from '@/components/common/common.i18n';
import { usePosition } from '@/hooks/use-position';
import { Button } from '@/ui/button';
import { Mascot } from '@/ui/drawings/mascot';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { spacing } from '@/ui/tokens';

import { useOnboardingStrings } from './onboarding.i18n';

const BENEFITS = [
  { key: 'departures', icon: 'walk' },
  { key: 'reports', icon: 'map-marker-plus' },
  { key: 'privacy', icon: 'shield-check' },
] as const;

interface LocationStepProps {
  onDone: () => void;
}

export function LocationStep({ onDone }: LocationStepProps): ReactElement {
  const t = useOnboardingStrings();
  const tCommon = useCommonStrings();
  const { requestPermission } = usePosition();
  const request = useMutation({
    mutationFn: requestPermission,
    onSettled: (permission) => {
      if (permission !== 'granted') {
        showToast(t('denied'));
      }
      onDone();
    },
  });

  const footer = (
    <>
      <Button label={t('allow')} isLoading={request.isPending} onPress={() => request.mutate()} />
      <Button label={t('skip')} variant="ghost" onPress={onDone} />
    </>
  );

  return (
    <Page backLabel={tCommon('back')} footer={footer}>
      <View style={styles.introduction}>
        <Mascot id="sparrow" size={140} />
        <Text variant="display" role="heading" align="center">
          {t('locationTitle')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t('locationMessage')}
        </Text>
      </View>
      <ListGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`${key}Title`)} subtitle={t(`${key}Message`)} />
        ))}
      </ListGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
});
