export { EditNoteSheet as default } from '@/components/report-detail/edit-note-sheet';
