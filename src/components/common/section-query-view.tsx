import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { radii } from '@/ui/tokens';

import { useCommonStrings } from './common.i18n';
import { QueryError } from './query-view';

interface SectionQueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeight: number;
  children: (data: Data) => ReactNode;
}

/** A QueryView for one card of a screen that already shows the age of its stale data. */
export function SectionQueryView<Data>({
  query,
  skeletonHeight,
  children,
}: SectionQueryViewProps<Data>): ReactNode {
  const t = useCommonStrings();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error !== null) {
    return <QueryError query={query} isCompact />;
  }
  return (
    <SkeletonGroup label={t('loading')}>
      <Skeleton height={skeletonHeight} radius={radii.lg} />
    </SkeletonGroup>
  );
}
