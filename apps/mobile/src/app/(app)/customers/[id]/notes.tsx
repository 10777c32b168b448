export { NoteHistoryScreen as default } from '@/features/visits';
