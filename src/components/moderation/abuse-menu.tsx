import { useState } from 'react';
import type { ReactElement } from 'react';

import { useBlockAuthor } from '@/api/blocks';
import type { ItemReference } from '@/api/moderation';
import type { Schemas } from '@/api/schemas';
import { MutationDialog } from '@/components/common/mutation-dialog';
import { OverflowMenu } from '@/components/report-detail/overflow-menu';
import { useAuthorIdentity } from '@/components/report-detail/use-author-identity';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import type { MenuAction } from '@/ui/action-menu';

import { FlagDialog } from './flag-dialog';
import { useModerationStrings } from './moderation.i18n';

interface AbuseMenuProps {
  title: string;
  item: ItemReference;
  author: Schemas['Author'];
  onBlocked?: () => void;
}

/** The menu of another rider's report or comment. */
export function AbuseMenu({ title, item, author, onBlocked }: AbuseMenuProps): ReactElement {
  const t = useModerationStrings();
  const requireSignIn = useRequireSignIn();
  const { name } = useAuthorIdentity(author);
  const blocking = useBlockAuthor(item);
  const [openDialog, setOpenDialog] = useState<'flag' | 'block'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  const flagAction: MenuAction = {
    label: t('flag'),
    icon: 'flag-outline',
    onPress: () => requireSignIn(() => setOpenDialog('flag')),
  };
  const blockAction: MenuAction = {
    label: t('blockAuthor'),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: () => requireSignIn(() => setOpenDialog('block')),
  };

  return (
    <>
      <OverflowMenu
        title={title}
        actions={author.kind === 'deleted' ? [flagAction] : [flagAction, blockAction]}
      />
      {openDialog === 'flag' && <FlagDialog item={item} onClose={closeDialog} />}
      {author.kind !== 'deleted' && (
        <MutationDialog
          isVisible={openDialog === 'block'}
          title={t(`blockTitle.${author.kind}`, { name })}
          message={t(`blockMessage.${author.kind}`)}
          confirmLabel={t('block')}
          successMessage={t('blocked')}
          mutation={blocking}
          onClose={closeDialog}
          onSuccess={onBlocked}
        />
      )}
    </>
  );
}
