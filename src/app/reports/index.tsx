export { ReportListScreen as default } from '@/components/map/report-list-screen';
