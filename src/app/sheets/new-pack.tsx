export { NewPackSheet as default } from '@/components/packs/new-pack-sheet';
