import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { signOut } from '@/api/account';
import { useMe } from '@/api/me';
import { useCommonStrings } from '@/components/common/common.i18n';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { Section } from '@/ui/section-header';
import { showToast } from '@/ui/toast-store';

import { useSettingsStrings } from './settings.i18n';

export function AccountSection(): ReactElement {
  const t = useSettingsStrings();
  const tCommon = useCommonStrings();
  const { data: me } = useMe();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    signOut();
    showToast(t('signedOut'));
    navigateBack();
  }

  return (
    <Section title={t('account')}>
      <ListGroup>
        {me && <ListRow icon="email-outline" title={t('email')} subtitle={me.email} />}
        <ListRow
          icon="account-cancel-outline"
          title={t('blockedUsers')}
          onPress={() => router.push('/settings/blocked')}
        />
        <ListRow
          icon="logout"
          title={t('signOut')}
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOutTitle')}
        message={t('signOutMessage')}
        confirmLabel={t('signOut')}
        cancelLabel={tCommon('cancel')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
