export { TaskRow } from './components/TaskRow';
