export { NewVisitScreen as default } from '@/features/schedule';
