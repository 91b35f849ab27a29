export { FilterSheet as default } from '@/components/map/filter-sheet';
