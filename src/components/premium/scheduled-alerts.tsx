import type { ReactElement } from 'react';

import { useAlerts } from '@/api/alerts';
import type { Alert } from '@/api/alerts';
import { useAlertStrings } from '@/components/alerts/alerts.i18n';
import { describeAlert } from '@/components/alerts/describe-alert';
import { useAlertActions, useIsAlertChanging } from '@/components/alerts/use-alert-actions';
import { useCommonStrings } from '@/components/common/common.i18n';
import { formatTimeOfDay } from '@/lib/paris-time';
import { Button } from '@/ui/button';
import { LineBadge } from '@/ui/line-badge';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section-header';

import { usePaywallStrings } from './paywall.i18n';

interface ScheduledAlertsProps {
  onRemoved: () => void;
}

function ScheduledAlertRow({
  alert,
  onRemoved,
}: ScheduledAlertsProps & { alert: Alert }): ReactElement {
  const tCommon = useCommonStrings();
  const translateAlert = useAlertStrings();
  const { removeAlert } = useAlertActions();
  const isRemoving = useIsAlertChanging(alert.departureKey);
  const { line, direction, expectedAt } = alert.departure;
  const { summary } = describeAlert(alert, translateAlert);

  async function cancelAlert(): Promise<void> {
    if (await removeAlert(alert)) {
      onRemoved();
    }
  }

  return (
    <ListRow
      leading={<LineBadge line={line} />}
      title={direction}
      subtitle={translateAlert('departsAt', { time: formatTimeOfDay(expectedAt) })}
      action={
        <Button
          label={tCommon('cancel')}
          accessibilityLabel={translateAlert('bell.remove', { departure: summary })}
          variant="secondary"
          size="small"
          isLoading={isRemoving}
          onPress={() => void cancelAlert()}
        />
      }
    />
  );
}

/** The alerts that count towards the free limit, each of which can be cancelled. */
export function ScheduledAlerts({ onRemoved }: ScheduledAlertsProps): ReactElement | null {
  const t = usePaywallStrings();
  const alerts = useAlerts().data?.items.filter(({ status }) => status === 'scheduled') ?? [];
  return alerts.length === 0 ? null : (
    <Section title={t('scheduledAlerts')}>
      <ListGroup>
        {alerts.map((alert) => (
          <ScheduledAlertRow key={alert.id} alert={alert} onRemoved={onRemoved} />
        ))}
      </ListGroup>
    </Section>
  );
}
