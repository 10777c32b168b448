export { EditIssueScreen as default } from '@/features/issues';
