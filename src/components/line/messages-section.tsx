import type { ReactElement } from 'react';

import type { Schemas } from '@/api/schemas';
import { selectLineMessages, useTrafficMessages } from '@/api/traffic-messages';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { Banner } from '@/ui/banner';
import { Section } from '@/ui/section-header';
import { SkeletonList } from '@/ui/skeleton';

import { useLineStrings } from './line.i18n';
import { TrafficMessageCard } from './traffic-message-card';
import { useFormatDateTime } from './use-format-date-time';

interface MessageListProps {
  list: Schemas['TrafficMessageList'];
  lineId: string;
  hasFetchFailed: boolean;
}

function MessageList({ list, lineId, hasFetchFailed }: MessageListProps): ReactElement {
  const t = useLineStrings();
  const formatDateTime = useFormatDateTime();
  if (list.updatedAt === null) {
    return (
      <Banner
        icon="cloud-question-outline"
        title={t('messagesUnavailable')}
        message={t('messagesUnavailableHint')}
      />
    );
  }
  const messages = selectLineMessages(list.items, lineId);
  // Only a current read of the operator's feed can vouch that nothing is announced.
  const isCurrent = !list.isStale && !hasFetchFailed;
  return (
    <>
      {list.isStale && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          message={t('messagesStale', { date: formatDateTime(list.updatedAt) })}
        />
      )}
      {isCurrent && !messages.some(({ isActive }) => isActive) && (
        <Banner
          tone="success"
          message={t(messages.length === 0 ? 'noMessage' : 'noCurrentMessage')}
        />
      )}
      {messages.map((message) => (
        <TrafficMessageCard key={message.id} message={message} />
      ))}
    </>
  );
}

export function MessagesSection({ lineId }: { lineId: string }): ReactElement {
  const t = useLineStrings();
  const tCommon = useCommonStrings();
  const { formatAge } = useFormatters();
  const now = useNow();
  const query = useTrafficMessages();
  const { source, updatedAt } = query.data ?? {};
  const age = updatedAt ? formatAge(updatedAt, now) : undefined;
  return (
    <Section title={t('messages')} hint={source === 'demo' ? t('demo') : age}>
      <QueryView
        query={query}
        skeleton={<SkeletonList label={tCommon('loading')} rowCount={1} hasTrailing={false} />}
        errorTitle={t('messagesUnavailable')}
        isCompact
      >
        {(list) => <MessageList list={list} lineId={lineId} hasFetchFailed={query.isError} />}
      </QueryView>
    </Section>
  );
}
