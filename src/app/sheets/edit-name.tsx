export { EditNameSheet as default } from '@/components/profile/edit-name-sheet';
