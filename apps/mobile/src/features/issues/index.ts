export { IssueRow } from './components/IssueRow';
