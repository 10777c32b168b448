export { IssueRow } from './components/IssueRow';
export { EditIssueScreen } from './screens/EditIssueScreen';
export { IssueScreen } from './screens/IssueScreen';
export { IssuesScreen } from './screens/IssuesScreen';
export { NewIssueScreen } from './screens/NewIssueScreen';
