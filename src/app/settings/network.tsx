export { NetworkScreen as default } from '@/components/settings/network-screen';
