import type { ReactElement } from 'react';

import { useDeleteReport } from '@/api/report-detail';
import type { Report } from '@/api/schemas';

import { DeletionDialog } from './deletion-dialog';
import type { DeletionDialogProps } from './deletion-dialog';

interface DeleteReportDialogProps extends Omit<DeletionDialogProps, 'subject' | 'deletion'> {
  report: Pick<Report, 'id' | 'networkId'>;
}

export function DeleteReportDialog({ report, ...props }: DeleteReportDialogProps): ReactElement {
  return <DeletionDialog {...props} subject="report" deletion={useDeleteReport(report)} />;
}
