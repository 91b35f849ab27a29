export { ReportDetailScreen as default } from '@/components/report-detail/report-detail-screen';
