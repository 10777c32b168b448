export { IssueScreen as default } from '@/features/issues';
