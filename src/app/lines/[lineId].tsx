export { LineScreen as default } from '@/components/line/line-screen';
