import type { ReactElement } from 'react';

import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { usePosition } from '@/hooks/use-position';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section-header';

import { useSettingsStrings } from './settings.i18n';

export function PermissionsSection(): ReactElement {
  const t = useSettingsStrings();
  const services = useServices();
  const rows = [
    { service: 'location', icon: 'crosshairs-gps', access: usePosition() },
    { service: 'notifications', icon: 'bell-outline', access: useNotificationPermission() },
  ] as const;
  return (
    <Section title={t('permissions')}>
      <ListGroup>
        {rows.map(({ service, icon, access: { permission, requestPermission } }) => (
          <ListRow
            key={service}
            icon={icon}
            title={t(service)}
            value={permission ? t(`permission.${permission}`) : undefined}
            onPress={() =>
              void (permission === 'undetermined'
                ? requestPermission()
                : services[service].openSettings())
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
