import type { ReactElement } from 'react';

import { useBlocks, useDeleteBlock } from '@/api/blocks';
import type { Schemas } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { QueryView } from '@/components/common/query-view';
import { useAuthorIdentity } from '@/components/report-detail/use-author-identity';
import { SignedInPage } from '@/components/sign-in/signed-in-page';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { Button } from '@/ui/button';
import { MascotAvatar } from '@/ui/drawings/mascot';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Page } from '@/ui/page';
import { showToast } from '@/ui/toast-store';

import { useSettingsStrings } from './settings.i18n';

function BlockRow({ block }: { block: Schemas['Block'] }): ReactElement {
  const t = useSettingsStrings();
  const getErrorMessage = useErrorMessage();
  const { formatDay } = useFormatters();
  const { name, mascotId } = useAuthorIdentity(block.author);
  const { mutate: deleteBlock, isPending } = useDeleteBlock(block.id);
  const showError = (error: Error): void => showToast(getErrorMessage(error), 'danger');
  return (
    <ListRow
      leading={<MascotAvatar id={mascotId} />}
      title={name}
      subtitle={t('blockedSince', { day: formatDay(block.createdAt) })}
      action={
        <Button
          label={t('unblock')}
          accessibilityLabel={t('unblockLabel', { name })}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={() => deleteBlock(undefined, { onError: showError })}
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const t = useSettingsStrings();
  const tCommon = useCommonStrings();
  const query = useBlocks();
  return (
    <SignedInPage title={t('blockedUsers')}>
      <Page title={t('blockedUsers')} backLabel={tCommon('back')}>
        <QueryView query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState mascotId="hedgehog" title={t('noBlock')} message={t('noBlockHint')} />
            ) : (
              <ListGroup>
                {items.map((block) => (
                  <BlockRow key={block.id} block={block} />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      </Page>
    </SignedInPage>
  );
}
