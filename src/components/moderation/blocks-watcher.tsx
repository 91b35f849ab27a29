import { useEffect } from 'react';

import { useBlocks } from '@/api/blocks';
import { useLiveReports } from '@/api/reports';

/** The stream names no author, so each new report needs a fresh list of blocked report ids. */
export function BlocksWatcher(): null {
  const { data: blocks, refetch } = useBlocks();
  const hasBlocks = blocks !== undefined && blocks.items.length > 0;
  const reportIds = useLiveReports()
    .data?.map(({ id }) => id)
    .join();
  useEffect(() => {
    if (hasBlocks) {
      void refetch();
    }
  }, [hasBlocks, reportIds, refetch]);
  return null;
}
