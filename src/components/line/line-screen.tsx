import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useLineDetail, useLinesById } from '@/api/lines';
import { useCommonStrings } from '@/components/common/common.i18n';
import { OtherNetworkBanner } from '@/components/common/other-network-banner';
import { useLineLabels } from '@/components/common/use-line-labels';
import { FavoriteLineButton } from '@/components/favorites/favorite-buttons';
import { LineStatusBanner } from '@/components/traffic/line-status-banner';
import { useFilteredReports } from '@/hooks/use-filtered-reports';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useNetworkId } from '@/stores/preferences-store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LineBadge } from '@/ui/line-badge';
import { Page } from '@/ui/page';

import { useLineStrings } from './line.i18n';
import { MessagesSection } from './messages-section';
import { ReportsSection } from './reports-section';
import { StopsSection } from './stops-section';

export function LineScreen(): ReactElement {
  const t = useLineStrings();
  const requireSignIn = useRequireSignIn();
  const tCommon = useCommonStrings();
  const { formatLineName, formatTermini } = useLineLabels();
  const params = useLocalSearchParams<{ lineId: string }>();
  const networkId = useNetworkId();
  const query = useLineDetail(params.lineId);
  const linesById = useLinesById();
  // The network's list of lines is usually cached, so the header does not wait for the detail.
  const line = query.data ?? linesById.get(params.lineId);
  // A link may hold the id that the line had in an earlier timetable.
  const lineId = line?.id ?? params.lineId;
  const { reports } = useFilteredReports(lineId);

  if (hasErrorCode(query.error, 'NOT_FOUND') || hasErrorCode(query.error, 'INVALID_REQUEST')) {
    return (
      <Page title={t('title')} backLabel={tCommon('back')}>
        <EmptyState
          mood="sad"
          title={t('notFoundTitle')}
          message={t('notFoundMessage')}
          action={{ label: t('searchLine'), onPress: () => router.replace('/search') }}
        />
      </Page>
    );
  }

  const isOnOtherNetwork = line !== undefined && line.networkId !== networkId;
  return (
    <Page
      title={line ? formatLineName(line) : t('title')}
      subtitle={line?.termini && formatTermini(line.termini)}
      titleLeading={line && <LineBadge line={line} size="large" />}
      backLabel={tCommon('back')}
      action={line && !isOnOtherNetwork && <FavoriteLineButton line={line} />}
      footer={
        !isOnOtherNetwork && (
          <Button
            label={t('report')}
            icon="plus"
            onPress={() =>
              requireSignIn(() =>
                router.push({ pathname: '/sheets/new-report', params: { lineId } }),
              )
            }
          />
        )
      }
    >
      {isOnOtherNetwork ? (
        <OtherNetworkBanner subject="line" networkId={line.networkId} />
      ) : (
        <>
          <LineStatusBanner lineId={lineId} />
          <MessagesSection lineId={lineId} />
          <ReportsSection lineId={lineId} />
        </>
      )}
      <StopsSection query={query} reports={reports} />
    </Page>
  );
}
