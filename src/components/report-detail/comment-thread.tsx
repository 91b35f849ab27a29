import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useComments } from '@/api/comments';
import type { Comment } from '@/api/comments';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryError } from '@/components/common/query-view';
import { useNow } from '@/hooks/use-now';
import { EmptyState } from '@/ui/empty-state';
import { Section } from '@/ui/section-header';
import { SkeletonList } from '@/ui/skeleton';

import { CommentRow } from './comment-row';
import { orderThread } from './order-thread';
import { useReportDetailStrings } from './report-detail.i18n';

interface CommentThreadProps {
  reportId: string;
  /** Undefined when the thread takes no more comments. */
  onReply: ((parent: Comment) => void) | undefined;
}

function CommentList({ reportId, onReply }: CommentThreadProps): ReactElement {
  const t = useReportDetailStrings();
  const tCommon = useCommonStrings();
  const query = useComments(reportId);
  const now = useNow();

  if (query.data === undefined) {
    return query.isError ? (
      <QueryError query={query} isCompact />
    ) : (
      <SkeletonList label={tCommon('loading')} rowCount={2} hasTrailing={false} />
    );
  }
  if (query.data.length === 0) {
    const message = onReply && t('noCommentMessage');
    return <EmptyState isCompact title={t('noCommentTitle')} message={message} />;
  }
  return (
    <View>
      {orderThread(query.data).map((entry) => (
        <CommentRow key={entry.comment.id} {...entry} now={now} onReply={onReply} />
      ))}
    </View>
  );
}

export function CommentThread(props: CommentThreadProps): ReactElement {
  const t = useReportDetailStrings();
  return (
    <Section title={t('discussion')}>
      <CommentList {...props} />
    </Section>
  );
}
