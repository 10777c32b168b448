export { NewContactScreen as default } from '@/features/customers';
