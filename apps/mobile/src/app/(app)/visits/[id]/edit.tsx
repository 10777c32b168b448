export { EditVisitScreen as default } from '@/features/schedule';
