import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import { useCreateComment } from '@/api/comments';
import type { Comment } from '@/api/comments';
import { useNewReportStrings } from '@/components/new-report/new-report.i18n';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { isTextTooLong, MAX_TEXT_LENGTH } from '@/lib/rider-text';
import { playSuccessHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { colors, spacing } from '@/ui/tokens';

import { clearSentDraft, updateCommentDraft, useCommentDraft } from './comment-draft-store';
import { useReportDetailStrings } from './report-detail.i18n';
import { useAuthorIdentity } from './use-author-identity';

const COUNTER_MIN_LENGTH = 200;

function ReplyTarget({ parent }: { parent: Comment }): ReactElement {
  const t = useReportDetailStrings();
  const { name } = useAuthorIdentity(parent.author);
  return (
    <View style={styles.replyTarget}>
      <Icon name="reply" size={18} color={colors.textMuted} />
      <Text color="textSecondary" numberOfLines={1} style={styles.replyText}>
        {t('replyTo', { name })}
      </Text>
      <IconButton
        icon="close"
        label={t('cancelReply')}
        color={colors.textMuted}
        onPress={() => updateCommentDraft(parent.reportId, { parent: null })}
      />
    </View>
  );
}

interface CommentBoxProps {
  reportId: string;
  inputRef: Ref<TextInput>;
  onSent: (comment: Comment) => void;
}

export function CommentBox({ reportId, inputRef, onSent }: CommentBoxProps): ReactElement {
  const t = useReportDetailStrings();
  const tNewReport = useNewReportStrings();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const { id, text, parent } = useCommentDraft(reportId);
  const creation = useCreateComment(reportId);
  const isTooLong = isTextTooLong(text);
  const canSend = text.trim() !== '' && !isTooLong;
  const sendError = creation.isError ? getErrorMessage(creation.error) : undefined;

  function finishSending(comment: Comment): void {
    clearSentDraft(reportId, comment.id);
    playSuccessHaptic();
    onSent(comment);
  }

  function sendComment(): void {
    // The field shows the failure, from `creation.error`.
    creation.mutateAsync({ id, text, parentId: parent?.id }).then(finishSending, () => undefined);
  }

  return (
    <>
      {parent && <ReplyTarget parent={parent} />}
      <TextField
        ref={inputRef}
        label={t('commentLabel')}
        placeholder={parent ? t('replyPlaceholder') : t('commentPlaceholder')}
        isLabelHidden
        multiline
        maxCharacterCount={text.length >= COUNTER_MIN_LENGTH ? MAX_TEXT_LENGTH : undefined}
        error={isTooLong ? tNewReport('textTooLong', { max: MAX_TEXT_LENGTH }) : sendError}
        value={text}
        onChangeText={(nextText) => {
          updateCommentDraft(reportId, { text: nextText });
          if (creation.isError) {
            creation.reset();
          }
        }}
        style={styles.input}
        trailing={
          <IconButton
            icon="send"
            label={t('sendComment')}
            color={canSend ? colors.info : colors.textMuted}
            isDisabled={!canSend}
            isLoading={creation.isPending}
            onPress={() => requireSignIn(sendComment)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  replyTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  replyText: { flex: 1 },
  input: { minHeight: 46, maxHeight: 120 },
});
