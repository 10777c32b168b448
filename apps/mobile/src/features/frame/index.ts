export { MemberPages } from './screens/MemberPages';
export { UnknownAddress } from './screens/UnknownAddress';
export { WholeApp } from './screens/WholeApp';
