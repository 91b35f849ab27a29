import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '@/hooks/use-error-message';
import { BillingError } from '@/services/billing';
import type { BillingStatus } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { spacing } from '@/ui/tokens';

import { usePaywallStrings } from './paywall.i18n';
import { storeBillingStatus } from './use-billing-status';

export function PurchaseActions({ status }: { status: BillingStatus }): ReactElement {
  const t = usePaywallStrings();
  const getErrorMessage = useErrorMessage();
  const { billing } = useServices();
  const { mutate, variables, data, error, isPending } = useMutation({
    mutationFn: (operation: 'purchase' | 'restore') => billing[operation](),
    onSuccess: storeBillingStatus,
  });

  if (status.isPremium) {
    return <Button label={t('done')} size="large" onPress={navigateBack} />;
  }
  if (!status.isStoreAvailable) {
    return <Banner tone="info" message={t('unavailable')} />;
  }
  return (
    <View style={styles.actions}>
      {error !== null && (
        <Banner
          tone="danger"
          message={error instanceof BillingError ? t(error.reason) : getErrorMessage(error)}
        />
      )}
      {variables === 'restore' && data?.isPremium === false && (
        <Banner tone="info" message={t('nothingToRestore')} />
      )}
      <Button
        label={[t('purchase'), status.priceLabel].filter(Boolean).join(' · ')}
        size="large"
        isLoading={isPending && variables === 'purchase'}
        isDisabled={isPending && variables === 'restore'}
        onPress={() => mutate('purchase')}
      />
      <Button
        label={t('restore')}
        variant="ghost"
        isLoading={isPending && variables === 'restore'}
        isDisabled={isPending && variables === 'purchase'}
        onPress={() => mutate('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
