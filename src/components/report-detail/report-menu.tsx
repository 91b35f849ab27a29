import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ReportDetail } from '@/api/report-detail';
import type { Report } from '@/api/schemas';
import { AbuseMenu } from '@/components/moderation/abuse-menu';
import type { MenuAction } from '@/ui/action-menu';
import { navigateBack } from '@/ui/navigate-back';

import { DeleteReportDialog } from './delete-report-dialog';
import { OverflowMenu } from './overflow-menu';
import { useReportDetailStrings } from './report-detail.i18n';

interface OwnReportMenuProps {
  report: Pick<Report, 'id' | 'networkId' | 'status'>;
  onDeleted?: () => void;
}

export function OwnReportMenu({ report, onDeleted }: OwnReportMenuProps): ReactElement {
  const t = useReportDetailStrings();
  const [isDeleting, setIsDeleting] = useState(false);

  const editAction: MenuAction = {
    label: t('editNote'),
    icon: 'pencil-outline',
    onPress: () => router.push({ pathname: '/sheets/edit-note', params: { reportId: report.id } }),
  };
  const deleteAction: MenuAction = {
    label: t('delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setIsDeleting(true),
  };
  const ownActions = report.status === 'hidden' ? [deleteAction] : [editAction, deleteAction];

  return (
    <>
      <OverflowMenu title={t('reportMenu')} actions={ownActions} />
      <DeleteReportDialog
        report={report}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}

export function ReportMenu({ report }: { report: ReportDetail }): ReactElement {
  const t = useReportDetailStrings();
  if (report.isOwn) {
    return <OwnReportMenu report={report} onDeleted={navigateBack} />;
  }
  return (
    <AbuseMenu
      title={t('reportMenu')}
      item={{ kind: 'report', id: report.id }}
      author={report.author}
      onBlocked={navigateBack}
    />
  );
}
