export { UnknownAddress as default } from '@/features/frame';
