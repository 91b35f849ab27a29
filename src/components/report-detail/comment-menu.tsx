import { useState } from 'react';
import type { ReactElement } from 'react';

import { useDeleteComment } from '@/api/comments';
import type { Comment } from '@/api/comments';
import { AbuseMenu } from '@/components/moderation/abuse-menu';
import type { MenuAction } from '@/ui/action-menu';

import { DeletionDialog } from './deletion-dialog';
import { OverflowMenu } from './overflow-menu';
import { useReportDetailStrings } from './report-detail.i18n';

function OwnCommentMenu({ comment }: { comment: Comment }): ReactElement {
  const t = useReportDetailStrings();
  const deletion = useDeleteComment(comment);
  const [isDeleting, setIsDeleting] = useState(false);

  const ownActions: MenuAction[] = [
    {
      label: t('delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <>
      <OverflowMenu title={t('commentMenu')} actions={ownActions} />
      <DeletionDialog
        subject="comment"
        deletion={deletion}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}

export function CommentMenu({ comment }: { comment: Comment }): ReactElement {
  const t = useReportDetailStrings();
  const { id, author, isOwn } = comment;
  if (isOwn) {
    return <OwnCommentMenu comment={comment} />;
  }
  return <AbuseMenu title={t('commentMenu')} item={{ kind: 'comment', id }} author={author} />;
}
