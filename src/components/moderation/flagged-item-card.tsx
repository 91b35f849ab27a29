import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModeratorAction } from '@/api/moderation';
import type { FlaggedItem, ModeratorAction, QueueStatus } from '@/api/moderation';
import { useNetworks } from '@/api/networks';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useReportSummary } from '@/components/map/use-report-summary';
import { OverflowMenu } from '@/components/report-detail/overflow-menu';
import { useAuthorIdentity } from '@/components/report-detail/use-author-identity';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { MenuAction } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { ReportTypeIcon } from '@/ui/report-type-icon';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast-store';
import { colors, radii, spacing } from '@/ui/tokens';

import { useModerationStrings } from './moderation.i18n';

interface ItemProps {
  item: FlaggedItem;
}

interface ActionProps extends ItemProps {
  onAction: (action: ModeratorAction) => void;
}

function AuthorRow({ item, onAction }: ActionProps): ReactElement {
  const t = useModerationStrings();
  const tCommon = useCommonStrings();
  const { formatAge } = useFormatters();
  const now = useNow();
  const { name, mascotId } = useAuthorIdentity(item.author);
  const [isConfirming, setIsConfirming] = useState(false);
  const suspensionAction: MenuAction = item.isAuthorSuspended
    ? { label: t('action.reinstate'), onPress: () => onAction('reinstate') }
    : { label: t('action.suspend'), isDestructive: true, onPress: () => setIsConfirming(true) };
  const canSuspend = !item.isOwn && item.author.kind !== 'deleted';
  return (
    <View style={styles.row}>
      <MascotAvatar id={mascotId} />
      <View style={styles.fill}>
        <Text variant="headline">{name}</Text>
        <Text variant="caption" color="textMuted">
          {t(`kind.${item.kind}`)} · {formatAge(item.createdAt, now)}
        </Text>
      </View>
      <OverflowMenu title={t('authorMenu')} actions={canSuspend ? [suspensionAction] : []} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('suspendTitle', { name })}
        message={t('suspendMessage')}
        confirmLabel={t('action.suspend')}
        cancelLabel={tCommon('cancel')}
        onConfirm={() => {
          setIsConfirming(false);
          onAction('suspend');
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

function ItemContent({ item }: ItemProps): ReactElement {
  const t = useModerationStrings();
  const { kind, text, report, isHidden, isAuthorSuspended, reasons } = item;
  const { label } = useReportSummary(report, useNow());
  const network = useNetworks().data?.find(({ id }) => id === report.networkId);
  return (
    <>
      <View style={styles.quote}>
        <Text variant="bodyLarge" color={text === null ? 'textMuted' : 'text'} selectable>
          {text ?? t('noNote')}
        </Text>
        <View style={styles.row}>
          <ReportTypeIcon type={report.type} size={20} />
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {network && `${network.name} · `}
            {label}
            {kind === 'comment' && report.note !== null && `\n${report.note}`}
          </Text>
        </View>
      </View>
      <View style={styles.wrap}>
        <Tag
          label={t(isHidden ? 'hidden' : 'visible')}
          tone={isHidden ? 'warning' : 'success'}
          icon={isHidden ? 'eye-off' : 'eye'}
        />
        {isAuthorSuspended && (
          <Tag label={t('authorSuspended')} tone="danger" icon="account-cancel" />
        )}
        {reasons.map(({ reason, count }) => (
          <Tag key={reason} label={`${t(`reason.${reason}`)} · ${count}`} icon="flag" />
        ))}
      </View>
    </>
  );
}

export function FlaggedItemCard({
  item,
  status,
}: ItemProps & { status: QueueStatus }): ReactElement {
  const t = useModerationStrings();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, isPending, variables: pendingAction } = useModeratorAction(item, status);
  const labels = {
    restore: t(item.isHidden ? 'action.restore' : 'keep'),
    hide: t(item.isHidden ? 'confirmHide' : 'action.hide'),
  };
  const reversal = item.isHidden ? 'restore' : 'hide';
  const decisions = status === 'pending' ? (['restore', 'hide'] as const) : ([reversal] as const);

  function applyAction(action: ModeratorAction): void {
    // A decision unmounts this card, which would cancel the callbacks of `mutate`.
    mutateAsync(action).then(
      () => showToast(t(`done.${action}`), 'success'),
      (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    );
  }

  return (
    <Card>
      <AuthorRow item={item} onAction={applyAction} />
      <ItemContent item={item} />
      {item.isOwn ? (
        <Text color="textMuted">{t('ownItem')}</Text>
      ) : (
        <View style={styles.wrap}>
          {decisions.map((action) => (
            <Button
              key={action}
              label={labels[action]}
              variant={action === 'hide' ? 'danger' : 'secondary'}
              size="small"
              isDisabled={isPending && pendingAction !== action}
              isLoading={isPending && pendingAction === action}
              onPress={() => applyAction(action)}
              style={styles.decision}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  quote: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  decision: { flexGrow: 1, flexBasis: 120 },
});
