export { NewIssueScreen as default } from '@/features/issues';
