import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/local-notifications';
import { useServices } from '@/services/services-context';

interface NotificationAccess {
  /** Undefined until read, as is `canScheduleExactly`. */
  permission: NotificationPermission | undefined;
  canScheduleExactly: boolean | undefined;
  requestPermission: () => Promise<NotificationPermission>;
}

/** Read again on each return to the foreground, since the system settings can change it. */
export function useNotificationPermission(): NotificationAccess {
  const { notifications } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      canScheduleExactly: await notifications.canScheduleExactly(),
    }),
    staleTime: 0,
    meta: { isPublic: true },
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const permission = await notifications.requestPermission();
    await refetch();
    return permission;
  }

  return {
    permission: data?.permission,
    canScheduleExactly: data?.canScheduleExactly,
    requestPermission,
  };
}
