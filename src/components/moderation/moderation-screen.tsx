import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { useModerationQueue } from '@/api/moderation';
import type { QueueStatus } from '@/api/moderation';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { SignedInPage } from '@/components/sign-in/signed-in-page';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { SegmentedControl } from '@/ui/segmented-control';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { radii, spacing } from '@/ui/tokens';

import { FlaggedItemCard } from './flagged-item-card';
import { useModerationStrings } from './moderation.i18n';

const STATUSES: QueueStatus[] = ['pending', 'reviewed'];
const CARD_HEIGHT = 260;

function ModerationQueue(): ReactElement {
  const t = useModerationStrings();
  const tCommon = useCommonStrings();
  const [status, setStatus] = useState<QueueStatus>('pending');
  const query = useModerationQueue(status);
  if (hasErrorCode(query.error, 'FORBIDDEN')) {
    return <EmptyState mascotId="owl" title={t('moderatorsOnly')} />;
  }
  const skeleton = (
    <SkeletonGroup label={tCommon('loading')} style={styles.cards}>
      <Skeleton height={CARD_HEIGHT} radius={radii.lg} />
      <Skeleton height={CARD_HEIGHT} radius={radii.lg} />
    </SkeletonGroup>
  );
  return (
    <View style={[styles.cards, styles.queue]}>
      <SegmentedControl
        label={t('title')}
        options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <QueryView query={query} skeleton={skeleton}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              mascotId="owl"
              mood="sleepy"
              title={t(`empty.${status}`)}
              message={t(`emptyHint.${status}`)}
            />
          ) : (
            items.map((item) => (
              <FlaggedItemCard key={`${item.kind}-${item.id}`} item={item} status={status} />
            ))
          )
        }
      </QueryView>
    </View>
  );
}

export function ModerationScreen(): ReactElement {
  const t = useModerationStrings();
  const tCommon = useCommonStrings();
  return (
    <SignedInPage title={t('title')}>
      <Page title={t('title')} backLabel={tCommon('back')}>
        <ModerationQueue />
      </Page>
    </SignedInPage>
  );
}

const styles = StyleSheet.create({
  queue: { flexGrow: 1 },
  cards: { gap: spacing.md },
});
