export { MyReportsScreen as default } from '@/components/profile/my-reports-screen';
