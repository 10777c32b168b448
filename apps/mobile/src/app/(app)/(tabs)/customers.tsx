export { ShopListScreen as default } from '@/features/customers';
