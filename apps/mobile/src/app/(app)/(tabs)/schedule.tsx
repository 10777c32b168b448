export { WeekScreen as default } from '@/features/schedule';
