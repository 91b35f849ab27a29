import { useMutation, useMutationState } from '@tanstack/react-query';
import { router } from 'expo-router';

import { createAlert, deleteAlert, isActiveAlert } from '@/api/alerts';
import type { Alert, NewAlert } from '@/api/alerts';
import { hasErrorCode } from '@/api/api-error';
import { useErrorMessage } from '@/hooks/use-error-message';
import { formatTimeOfDay } from '@/lib/paris-time';
import { useServices } from '@/services/services-context';
import { playSuccessHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast-store';

import { findPermissionQuestion } from './alert-questions';
import { MAX_WALK_MIN, toRouteParams } from './alert-request';
import type { AlertRequest } from './alert-request';
import { useAlertStrings } from './alerts.i18n';
import { applyCachedAlerts, synchronizeAlerts } from './synchronize-alerts';

const MUTATION_KEY = ['alerts'];

interface AlertActions {
  /** Asks first for what is missing: the walking time, a permission. */
  requestAlert: (request: AlertRequest) => Promise<void>;
  /** Both resolve with false after a failure, which the rider has then been shown. */
  setAlert: (request: NewAlert) => Promise<boolean>;
  removeAlert: (alert: Alert) => Promise<boolean>;
  /** Moves the alert to its next departure. */
  takeNextDeparture: (alert: Alert) => Promise<void>;
}

function toIsSuccess(result: Promise<unknown>): Promise<boolean> {
  return result.then(
    () => true,
    () => false,
  );
}

function hasDepartureKey(variables: unknown): variables is Pick<Alert, 'departureKey'> {
  return typeof variables === 'object' && variables !== null && 'departureKey' in variables;
}

/** True while the departure's alert is being set or removed, from any screen. */
export function useIsAlertChanging(departureKey: string | undefined): boolean {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  }).some((variables) => hasDepartureKey(variables) && variables.departureKey === departureKey);
}

export function useAlertActions(): AlertActions {
  const t = useAlertStrings();
  const getErrorMessage = useErrorMessage();
  const services = useServices();
  // After a timeout the change may still have happened, so failures synchronize too.
  const onSettled = (): void => void synchronizeAlerts(services);

  async function confirmCreation(alert: Alert): Promise<void> {
    const time = formatTimeOfDay(alert.notifyAt);
    playSuccessHaptic();
    if ((await services.notifications.getPermission()) === 'granted') {
      showToast(alert.status === 'fired' ? t('leaveNow') : t('created', { time }), 'success');
    } else {
      showToast(t('createdWithoutNotification', { time }));
    }
  }

  const creation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: createAlert,
    async onSuccess(alert) {
      await applyCachedAlerts(services);
      await confirmCreation(alert);
    },
    onError(error, request) {
      if (hasErrorCode(error, 'ALERT_LIMIT_REACHED')) {
        router.push({ pathname: '/paywall', params: toRouteParams(request) });
      } else {
        showToast(getErrorMessage(error), 'danger');
      }
    },
    onSettled,
  });

  const deletion = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (alert: Alert) => deleteAlert(alert.id),
    onSuccess: () => applyCachedAlerts(services),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
    onSettled,
  });

  const setAlert = (request: NewAlert): Promise<boolean> =>
    toIsSuccess(creation.mutateAsync(request));

  return {
    setAlert,
    async requestAlert(request) {
      const { walkMin } = request;
      const pathname = '/sheets/new-alert';
      if (walkMin === null || walkMin > MAX_WALK_MIN) {
        router.push({ pathname, params: toRouteParams({ ...request, walkMin: null }) });
        return;
      }
      const question = await findPermissionQuestion(services.notifications);
      if (question === null) {
        await setAlert({ ...request, walkMin });
      } else {
        router.push({ pathname, params: { ...toRouteParams(request), question } });
      }
    },
    async removeAlert(alert) {
      const isRemoved = await toIsSuccess(deletion.mutateAsync(alert));
      if (isRemoved && isActiveAlert(alert)) {
        showToast(t('removed'));
      }
      return isRemoved;
    },
    async takeNextDeparture(alert) {
      const { networkId, walkMin, nextDeparture } = alert;
      const departureKey = nextDeparture?.departureKey;
      if (departureKey !== undefined && (await setAlert({ networkId, departureKey, walkMin }))) {
        deletion.mutate(alert);
      }
    },
  };
}
