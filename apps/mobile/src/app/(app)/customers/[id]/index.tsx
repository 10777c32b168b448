export { ShopScreen as default } from '@/features/customers';
