export { CustomerSales } from './components/CustomerSales';
export { InsightsScreen } from './screens/InsightsScreen';
