import { isActiveAlert, useAlerts } from '@/api/alerts';
import { synchronizeAlerts } from '@/components/alerts/synchronize-alerts';
import { useServices } from '@/services/services-context';
import { useSession } from '@/stores/session-store';
import type { MenuAction } from '@/ui/action-menu';
import type { IconName } from '@/ui/icon';
import { showToast } from '@/ui/toast-store';

import { callDevRoute } from '../services/call-dev-route';

/** Disturbs the departure of the first active alert, and sets what the fake store answers. */
export function useAlertScenarios(): MenuAction[] {
  const services = useServices();
  const isSignedIn = useSession() !== null;
  const alert = useAlerts().data?.items.find(isActiveAlert);

  function createAction(label: string, icon: IconName, path: string, body: object): MenuAction {
    const run = async (): Promise<void> => {
      await callDevRoute(`${services.apiUrl}/dev/${path}`, body);
      await Promise.all([services.billing.getStatus(), synchronizeAlerts(services)]);
    };
    const showError = (error: unknown): void => showToast(String(error), 'danger');
    return { label, icon, onPress: () => void run().catch(showError) };
  }

  const feedActions = alert && [
    createAction('Delay my departure by 5 min', 'clock-plus-outline', 'feed/delay', {
      ...alert,
      delayMin: 5,
    }),
    createAction('Cancel my departure', 'cancel', 'feed/cancel', alert),
  ];
  const storeActions = ['granted', 'refused', 'timeout', 'unavailable'].map((behavior) =>
    createAction(`Store answers: ${behavior}`, 'store-outline', 'billing/behavior', { behavior }),
  );
  const revokeAction = createAction('Revoke premium', 'star-off', 'billing/revoke', {});
  return isSignedIn ? [...(feedActions ?? []), ...storeActions, revokeAction] : [];
}
