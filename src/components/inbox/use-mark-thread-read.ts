import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useInboxSummary, useMarkRead } from '@/api/inbox';
import { useIsForeground } from '@/hooks/use-is-foreground';

/** Marks a report's notifications as read while its thread is on screen. */
export function useMarkThreadRead(reportId: string): void {
  const { unreadCount, latestId } = useInboxSummary();
  const { mutate: markRead } = useMarkRead();
  const isFocused = useIsFocused();
  const shouldMark = useIsForeground() && isFocused && unreadCount > 0;
  useEffect(() => {
    if (shouldMark) {
      markRead({ upToId: latestId, reportId });
    }
  }, [shouldMark, latestId, reportId, markRead]);
}
