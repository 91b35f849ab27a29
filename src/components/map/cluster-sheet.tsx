import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLiveReports } from '@/api/reports';
import { useCommonStrings } from '@/components/common/common.i18n';
import { Divider } from '@/ui/divider';
import { Sheet } from '@/ui/sheet';

import { useMapStrings } from './map.i18n';
import { ReportRow } from './report-row';

/** The reports of a cluster that no zoom level splits. */
export function ClusterSheet(): ReactElement {
  const t = useMapStrings();
  const tCommon = useCommonStrings();
  const params = useLocalSearchParams<{ reportIds?: string }>();
  const reportIds = new Set(params.reportIds?.split(','));
  const reports = (useLiveReports().data ?? []).filter(({ id }) => reportIds.has(id));

  return (
    <Sheet
      title={reports.length === 0 ? t('noReport') : t('reportCount', { count: reports.length })}
      subtitle={t('clusterSubtitle')}
      closeLabel={tCommon('close')}
      isPadded={false}
    >
      {reports.map((report) => (
        <View key={report.id}>
          <Divider />
          <ReportRow report={report} />
        </View>
      ))}
    </Sheet>
  );
}
