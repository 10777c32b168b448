export { EditContactScreen, NewContactScreen } from './screens/ContactFormScreens';
export { EditCustomerScreen, NewCustomerScreen } from './screens/CustomerFormScreens';
export { ShopListScreen } from './screens/ShopListScreen';
export { ShopScreen } from './screens/ShopScreen';
