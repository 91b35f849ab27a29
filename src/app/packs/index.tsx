export { PacksScreen as default } from '@/components/packs/packs-screen';
