import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAlertRequestParams } from '@/components/alerts/alert-request';
import { useAlertActions } from '@/components/alerts/use-alert-actions';
import { useCommonStrings } from '@/components/common/common.i18n';
import { LegalLinks } from '@/components/settings/legal-links';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSession } from '@/stores/session-store';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { Page } from '@/ui/page';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { MIN_TARGET_SIZE } from '@/ui/tokens';

import { usePaywallStrings } from './paywall.i18n';
import { PlanComparison } from './plan-comparison';
import { PremiumHero } from './premium-hero';
import { PurchaseActions } from './purchase-actions';
import { ScheduledAlerts } from './scheduled-alerts';
import { useBillingStatus } from './use-billing-status';

export function PaywallScreen(): ReactElement {
  const t = usePaywallStrings();
  const tCommon = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  const isSignedIn = useSession() !== null;
  const { data: status, error, refetch, isFetching } = useBillingStatus();
  const refusedRequest = useAlertRequestParams();
  const { requestAlert } = useAlertActions();
  const hasRetriedRef = useRef(false);
  const isPremium = status?.isPremium === true;

  function retryRefusedAlert(): void {
    if (refusedRequest !== null && !hasRetriedRef.current) {
      hasRetriedRef.current = true;
      navigateBack();
      void requestAlert(refusedRequest);
    }
  }

  // An effect, because a store can also confirm a purchase late, through the status listener.
  const handlePremium = useEffectEvent(retryRefusedAlert);
  useEffect(() => {
    if (isPremium) {
      handlePremium();
    }
  }, [isPremium]);

  function renderFooter(): ReactElement {
    if (!isSignedIn) {
      return <Button label={t('signIn')} size="large" onPress={() => router.push('/sign-in')} />;
    }
    if (status !== undefined) {
      return <PurchaseActions status={status} />;
    }
    return error === null ? (
      <SkeletonGroup label={t('loading')}>
        <Skeleton height={MIN_TARGET_SIZE} />
      </SkeletonGroup>
    ) : (
      <Banner
        tone="danger"
        message={getErrorMessage(error)}
        action={{ label: tCommon('retry'), onPress: () => void refetch() }}
        isActionLoading={isFetching}
      />
    );
  }

  const freeState = refusedRequest === null ? 'offer' : 'limit';
  const scheduledAlerts = !isPremium && <ScheduledAlerts onRemoved={retryRefusedAlert} />;
  return (
    <Page title={t('title')} backLabel={tCommon('back')} footer={renderFooter()}>
      <PremiumHero state={isPremium ? 'subscribed' : freeState} />
      {freeState === 'limit' && scheduledAlerts}
      <View>
        <PlanComparison />
        <LegalLinks />
      </View>
      {freeState === 'offer' && scheduledAlerts}
    </Page>
  );
}
