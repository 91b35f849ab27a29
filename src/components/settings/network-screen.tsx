import type { ReactElement } from 'react';

import { useUpdateMe } from '@/api/account';
import type { NetworkId } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { NetworkList } from '@/components/onboarding/network-list';
import { setNetworkId, useNetworkId } from '@/stores/preferences-store';
import { useSession } from '@/stores/session-store';
import { navigateBack } from '@/ui/navigate-back';
import { Page } from '@/ui/page';

import { useSettingsStrings } from './settings.i18n';

export function NetworkScreen(): ReactElement {
  const t = useSettingsStrings();
  const tCommon = useCommonStrings();
  const selectedId = useNetworkId();
  const isSignedIn = useSession() !== null;
  const { mutate: updateMe } = useUpdateMe();

  function chooseNetwork(networkId: NetworkId): void {
    setNetworkId(networkId);
    // Every screen reads the device's choice, so a failure to update the account changes nothing.
    if (isSignedIn) {
      updateMe({ networkId });
    }
    navigateBack();
  }

  return (
    <Page title={t('network')} backLabel={tCommon('back')}>
      <NetworkList selectedId={selectedId} onChoose={chooseNetwork} />
    </Page>
  );
}
