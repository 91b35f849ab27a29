import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorStrings } from '@/api/errors.i18n';
import { useLiveReports } from '@/api/reports';
import type { Network } from '@/api/schemas';
import { StaleDataBanner } from '@/components/common/query-view';
import { ReportQueueNotices } from '@/components/report-queue/report-queue-notices';
import { StatusLegend } from '@/components/traffic/status-legend';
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
      <View style={styles.legendRow}>
        {network.isAvailable && <StatusLegend />}
        {network.isDemo && (
          <View style={styles.tag}>
            <Tag label={t('demoData')} icon="flask-outline" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    // The legend's touch target is taller than what it draws.
    marginTop: -spacing.xs,
    pointerEvents: 'box-none',
  },
  tag: { pointerEvents: 'none' },
});
