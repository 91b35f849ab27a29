import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useSession } from '@/stores/session-store';

import { presentPushMessages } from './present-push-messages';

export function PushWatcher(): null {
  const services = useServices();
  const userId = useSession()?.userId;
  useEffect(() => {
    presentPushMessages(services);
    return userId === undefined ? undefined : services.push.register();
  }, [services, userId]);
  return null;
}
