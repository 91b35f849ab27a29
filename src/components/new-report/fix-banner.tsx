import type { ReactElement } from 'react';

import { useErrorStrings } from '@/api/errors.i18n';
import { useCommonStrings } from '@/components/common/common.i18n';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';

import { useNewReportStrings } from './new-report.i18n';
import type { ReportFix } from './use-report-fix';

/** Says why there is no position, and what to do about it. */
export function FixBanner({ fix }: { fix: ReportFix }): ReactElement | null {
  const t = useNewReportStrings();
  const tCommon = useCommonStrings();
  const tError = useErrorStrings();
  const { location } = useServices();
  const requestFix = (): void => void fix.requestFix();

  switch (fix.status) {
    case 'undetermined':
      return (
        <Banner
          tone="info"
          icon="crosshairs-gps"
          message={t('permissionMessage')}
          action={{ label: t('allowLocation'), onPress: requestFix }}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="crosshairs-off"
          title={t('deniedTitle')}
          message={t('permissionMessage')}
          action={{ label: t('openSettings'), onPress: () => void location.openSettings() }}
        />
      );
    case 'imprecise':
      return (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          title={tError('POSITION_IMPRECISE')}
          message={t('impreciseMessage')}
          action={{ label: tCommon('retry'), onPress: requestFix }}
        />
      );
    default:
      return null;
  }
}
