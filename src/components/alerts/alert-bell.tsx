import type { ReactElement } from 'react';

import { isActiveAlert, useAlerts } from '@/api/alerts';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { colors } from '@/ui/tokens';

import type { AlertRequest } from './alert-request';
import { useAlertStrings } from './alerts.i18n';
import { useAlertActions, useIsAlertChanging } from './use-alert-actions';

interface AlertBellProps extends AlertRequest {
  /** Names the departure for a screen reader: "A vers Perrache, 08:05". */
  departureLabel: string;
  variant?: 'icon' | 'button';
}

/** Sets or removes the alert of one departure. */
export function AlertBell({
  departureLabel,
  variant = 'icon',
  ...request
}: AlertBellProps): ReactElement {
  const t = useAlertStrings();
  const requireSignIn = useRequireSignIn();
  const { requestAlert, removeAlert } = useAlertActions();
  const isChanging = useIsAlertChanging(request.departureKey);
  const alert = useAlerts().data?.items.find(
    (item) => item.departureKey === request.departureKey && isActiveAlert(item),
  );

  function toggleAlert(): void {
    if (alert) {
      void removeAlert(alert);
    } else {
      requireSignIn(() => void requestAlert(request));
    }
  }

  if (variant === 'button') {
    return (
      <Button
        label={
          alert
            ? t('bell.removeButton', { time: formatTimeOfDay(alert.notifyAt) })
            : t('bell.setButton')
        }
        icon={alert ? 'bell-off-outline' : 'bell-outline'}
        variant={alert ? 'secondary' : 'primary'}
        size="large"
        isLoading={isChanging}
        onPress={toggleAlert}
      />
    );
  }
  return (
    <IconButton
      icon={alert ? 'bell-ring' : 'bell-outline'}
      label={t(alert ? 'bell.remove' : 'bell.set', { departure: departureLabel })}
      color={alert ? colors.gold : colors.textSecondary}
      isLoading={isChanging}
      onPress={toggleAlert}
    />
  );
}
