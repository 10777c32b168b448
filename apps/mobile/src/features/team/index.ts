export { MemberHeading } from './components/MemberHeading';
export { DealershipScreen } from './screens/DealershipScreen';
export { MemberScreen } from './screens/MemberScreen';
export { TeamScreen } from './screens/TeamScreen';
