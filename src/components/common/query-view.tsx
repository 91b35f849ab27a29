import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { toServerTime } from '@/stores/server-clock-store';
import { Banner } from '@/ui/banner';
import { ErrorState } from '@/ui/error-state';
import { SkeletonList } from '@/ui/skeleton';

import { useCommonStrings } from './common.i18n';

type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'dataUpdatedAt'
> & { refetch: () => Promise<unknown> };

interface StaleDataBannerProps {
  query: QueryState;
  isFloating?: boolean;
}

function OfflineBanner({ query, isFloating }: StaleDataBannerProps): ReactElement {
  const t = useCommonStrings();
  const { formatAge } = useFormatters();
  const now = useNow();
  const age = formatAge(toServerTime(query.dataUpdatedAt), now);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('offlineSince', { age })}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
      isFloating={isFloating}
    />
  );
}

/** Shows the age of cached data whose refetch failed, and nothing otherwise. */
export function StaleDataBanner(props: StaleDataBannerProps): ReactElement | null {
  const { data, error } = props.query;
  return data !== undefined && error !== null ? <OfflineBanner {...props} /> : null;
}

interface QueryErrorProps {
  query: QueryState;
  title?: string;
  /** For one section of a screen. */
  isCompact?: boolean;
}

export function QueryError({ query, title, isCompact }: QueryErrorProps): ReactElement {
  const t = useCommonStrings();
  const getErrorMessage = useErrorMessage();
  return (
    <ErrorState
      title={title}
      message={getErrorMessage(query.error)}
      retryLabel={t('retry')}
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
      isCompact={isCompact}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** The default is a list of rows. */
  skeleton?: ReactNode;
  errorTitle?: string;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data comes first; the skeleton and the error show only when there is none. */
export function QueryView<Data>({
  query,
  skeleton,
  errorTitle,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const t = useCommonStrings();
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error !== null) {
    return <QueryError query={query} title={errorTitle} isCompact={isCompact} />;
  }
  return skeleton ?? <SkeletonList label={t('loading')} />;
}
