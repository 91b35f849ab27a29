import type { Comment } from '@/api/comments';

export interface ThreadEntry {
  comment: Comment;
  /** Set for a reply to a reply, whose indentation does not show what it answers. */
  addressee: Comment | undefined;
}

/** Puts each detail's replies, at any depth, directly after it. `comments` is oldest first. */
export function orderThread(comments: Comment[]): ThreadEntry[] {
  const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
  const groups: ThreadEntry[][] = [];
  const groupsByCommentId = new Map<string | null, ThreadEntry[]>();
  for (const comment of comments) {
    const parent = commentsById.get(comment.parentId ?? '');
    const group = groupsByCommentId.get(comment.parentId) ?? [];
    if (group.length === 0) {
      groups.push(group);
    }
    group.push({ comment, addressee: parent?.kind === 'reply' ? parent : undefined });
    groupsByCommentId.set(comment.id, group);
  }
  return groups.flat();
}
