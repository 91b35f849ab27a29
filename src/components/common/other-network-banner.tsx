import type { ReactElement } from 'react';

import type { NetworkId } from '@/api/schemas';
import { setNetworkId } from '@/stores/preferences-store';
import { Banner } from '@/ui/banner';

import { useOtherNetworkStrings } from './other-network.i18n';

interface OtherNetworkBannerProps {
  subject: 'line' | 'stop';
  networkId: NetworkId;
}

/** Stands in for live data, which is loaded for the current network only. */
export function OtherNetworkBanner({ subject, networkId }: OtherNetworkBannerProps): ReactElement {
  const t = useOtherNetworkStrings();
  return (
    <Banner
      tone="info"
      title={t(`${subject}.title`)}
      message={t(`${subject}.message`)}
      action={{ label: t('switchNetwork'), onPress: () => setNetworkId(networkId) }}
    />
  );
}
