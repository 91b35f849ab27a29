import { useState } from 'react';
import type { ReactElement } from 'react';

import { useCommonStrings } from '@/components/common/common.i18n';
import { ActionMenu } from '@/ui/action-menu';
import type { MenuAction } from '@/ui/action-menu';
import { IconButton } from '@/ui/icon-button';
import { colors } from '@/ui/tokens';

interface OverflowMenuProps {
  title: string;
  actions: MenuAction[];
}

export function OverflowMenu({ title, actions }: OverflowMenuProps): ReactElement | null {
  const tCommon = useCommonStrings();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={title}
        color={colors.textSecondary}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isVisible={isOpen}
        title={title}
        actions={actions}
        cancelLabel={tCommon('cancel')}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
