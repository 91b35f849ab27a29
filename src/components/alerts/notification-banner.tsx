import type { ReactElement } from 'react';

import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';

import { useAlertStrings } from './alerts.i18n';
import { synchronizeAlerts } from './synchronize-alerts';

/** Warns when the OS would not deliver an alert, or would deliver it late. */
export function NotificationBanner(): ReactElement | null {
  const t = useAlertStrings();
  const services = useServices();
  const { permission, canScheduleExactly, requestPermission } = useNotificationPermission();
  const { notifications } = services;

  async function enableNotifications(): Promise<void> {
    await (permission === 'denied' ? notifications.openSettings() : requestPermission());
    await synchronizeAlerts(services);
  }

  if (permission === 'denied' || permission === 'undetermined') {
    const label = t(permission === 'denied' ? 'openSettings' : 'denied.action');
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('denied.title')}
        message={t('denied.message')}
        action={{ label, onPress: () => void enableNotifications() }}
      />
    );
  }
  return canScheduleExactly === false ? (
    <Banner
      tone="warning"
      icon="alarm"
      message={t('exact.message')}
      action={{
        label: t('openSettings'),
        onPress: () => void notifications.openExactAlarmSettings(),
      }}
    />
  ) : null;
}
