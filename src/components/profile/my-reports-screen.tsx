import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMyReports } from '@/api/account';
import type { Report } from '@/api/schemas';
import { useCommonStrings } from '@/components/common/common.i18n';
import { PagedList } from '@/components/common/paged-list';
import { StaleDataBanner } from '@/components/common/query-view';
import { ReportRow } from '@/components/map/report-row';
import { OwnReportMenu } from '@/components/report-detail/report-menu';
import { SignedInPage } from '@/components/sign-in/signed-in-page';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { Tag } from '@/ui/tag';
import { spacing } from '@/ui/tokens';

import { useProfileStrings } from './profile.i18n';

const STATUS_TONES = { active: 'success', expired: 'neutral', hidden: 'warning' } as const;
/** Aligns the status with the text of the row above, past its icon. */
const STATUS_INSET = 64;

function MyReportRow({ report }: { report: Report }): ReactElement {
  const t = useProfileStrings();
  return (
    <View>
      <ReportRow report={report} />
      <View style={styles.footer}>
        <View style={styles.status}>
          <Tag label={t(`status.${report.status}`)} tone={STATUS_TONES[report.status]} />
        </View>
        {/* The list recycles rows, and the menu's state belongs to one report. */}
        <OwnReportMenu key={report.id} report={report} />
      </View>
    </View>
  );
}

function MyReportsPage(): ReactElement {
  const t = useProfileStrings();
  const tCommon = useCommonStrings();
  const query = useMyReports();
  return (
    <Page
      title={t('myReports')}
      backLabel={tCommon('back')}
      banner={<StaleDataBanner query={query} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            mascotId="hedgehog"
            title={t('noReport')}
            message={t('noReportHint')}
            action={{ label: t('newReport'), onPress: () => router.push('/sheets/new-report') }}
          />
        }
        renderRow={(report) => <MyReportRow report={report} />}
      />
    </Page>
  );
}

export function MyReportsScreen(): ReactElement {
  const t = useProfileStrings();
  return (
    <SignedInPage title={t('myReports')}>
      <MyReportsPage />
    </SignedInPage>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    paddingLeft: STATUS_INSET,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  status: { flex: 1 },
});
