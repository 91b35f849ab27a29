export { PackScreen as default } from '@/components/packs/pack-screen';
