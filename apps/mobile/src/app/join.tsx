export { JoinScreen as default } from '@/features/auth';
