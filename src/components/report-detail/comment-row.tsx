import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '@/api/comments';
import { useFormatters } from '@/hooks/use-formatters';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CommentMenu } from './comment-menu';
import type { ThreadEntry } from './order-thread';
import { useReportDetailStrings } from './report-detail.i18n';
import { useAuthorIdentity } from './use-author-identity';

const AVATAR_SIZE = 36;
const REPLY_AVATAR_SIZE = 28;

interface CommentRowProps extends ThreadEntry {
  now: Date;
  onReply: ((parent: Comment) => void) | undefined;
}

function CommentContent({ comment, addressee, now, onReply }: CommentRowProps): ReactElement {
  const t = useReportDetailStrings();
  const { formatAge } = useFormatters();
  const { name } = useAuthorIdentity(comment.author);
  return (
    <>
      <View accessible style={[styles.bubble, comment.isOwn && styles.ownBubble]}>
        <Text variant="label">{name}</Text>
        {addressee?.author.kind === 'named' && (
          <Text variant="caption" color="textMuted">
            {t('replyTo', { name: addressee.author.displayName })}
          </Text>
        )}
        <Text variant="bodyLarge" selectable>
          {comment.text}
        </Text>
        {comment.status === 'hidden' && (
          <Tag label={t('ownHiddenComment')} tone="warning" icon="eye-off" />
        )}
      </View>
      <View style={styles.actions}>
        <Text variant="caption" color="textMuted">
          {formatAge(comment.createdAt, now)}
        </Text>
        {onReply && comment.status === 'visible' && (
          <Touchable
            aria-label={t('replyLabel', { name })}
            onPress={() => onReply(comment)}
            style={styles.replyButton}
          >
            <Text variant="captionStrong" color="textSecondary">
              {t('reply')}
            </Text>
          </Touchable>
        )}
        <View style={styles.menu}>
          <CommentMenu comment={comment} />
        </View>
      </View>
    </>
  );
}

export function CommentRow(props: CommentRowProps): ReactElement {
  const t = useReportDetailStrings();
  const { author, kind, status, text } = props.comment;
  const { name, mascotId } = useAuthorIdentity(author);
  const isReply = kind === 'reply';
  const placeholder = status === 'deleted' ? t('deletedComment') : t('hiddenComment');
  return (
    <View style={[styles.row, isReply && styles.reply]}>
      <MascotAvatar id={mascotId} size={isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE} />
      <View style={styles.content}>
        {text === null ? (
          <Text color="textMuted" style={styles.placeholder}>
            {author.kind === 'deleted' ? name : placeholder}
          </Text>
        ) : (
          <CommentContent {...props} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  reply: { marginLeft: AVATAR_SIZE + spacing.sm },
  content: { flex: 1 },
  bubble: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderTopLeftRadius: radii.xs,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.raised },
  actions: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: spacing.md,
  },
  replyButton: { justifyContent: 'center', paddingHorizontal: spacing.md },
  menu: { marginLeft: 'auto' },
  placeholder: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
