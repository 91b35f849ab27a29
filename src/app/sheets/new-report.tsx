export { NewReportSheet as default } from '@/components/new-report/new-report-sheet';
