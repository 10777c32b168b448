export { ImportScreen } from './screens/ImportScreen';
