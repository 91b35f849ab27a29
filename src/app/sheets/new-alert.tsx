export { NewAlertSheet as default } from '@/components/alerts/new-alert-sheet';
