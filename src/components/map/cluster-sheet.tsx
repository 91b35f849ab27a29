import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLiveReports } from '@/api/reports';
import { useCommonStrings } from '@/components/common/common.i18n';
import { Divider } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { useMapStrings } from './map.i18n';
import { ReportRow } from './report-row';

// A sheet mounts every row, and a station can hold hundreds of reports on a strike day.
const PAGE_SIZE = 20;

/** The reports of a cluster that no zoom level splits. */
export function ClusterSheet(): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const params = useLocalSearchParams<{ reportIds?: string }>();
  const reportIds = new Set(params.reportIds?.split(','));
  const reports = (useLiveReports().data ?? []).filter(({ id }) => reportIds.has(id));
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <Sheet
      title={reports.length === 0 ? t('noReport') : t('reportCount', { count: reports.length })}
      subtitle={t('clusterSubtitle')}
      closeLabel={tCommon('close')}
      isPadded={false}
    >
      {reports.slice(0, shownCount).map((report) => (
        <View key={report.id}>
          <Divider />
          <ReportRow report={report} />
        </View>
      ))}
      {reports.length > shownCount && (
        <ListRow
          icon="chevron-down"
          title={t('showOlder')}
          hasChevron={false}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
