import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorStrings } from '@/api/errors.i18n';
import { useLiveReports } from '@/api/reports';
import type { Network } from '@/api/schemas';
import { StaleDataBanner } from '@/components/common/query-view';
import { ReportQueueNotices } from '@/components/report-queue/report-queue-notices';
import { Banner } from '@/ui/banner';
import { Tag } from '@/ui/tag';
import { spacing } from '@/ui/tokens';

import { useMapStrings } from './map.i18n';

/** The banners under the filter bar. */
export function MapNotices({ network }: { network: Network }): ReactElement {
  const t = useMapStrings();
  const tError = useErrorStrings();
  return (
    <View style={styles.notices}>
      <StaleDataBanner query={useLiveReports()} isFloating />
      <ReportQueueNotices />
      {!network.isAvailable && (
        <Banner tone="info" message={tError('NETWORK_UNAVAILABLE')} isFloating />
      )}
      {network.isDemo && (
        <View style={styles.tag}>
          <Tag label={t('demoData')} icon="flask-outline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  tag: { alignSelf: 'flex-start', pointerEvents: 'none' },
});
