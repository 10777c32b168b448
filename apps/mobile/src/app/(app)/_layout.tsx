export { MemberPages as default } from '@/features/frame';
