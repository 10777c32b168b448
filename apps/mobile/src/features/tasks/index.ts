export { TaskRow } from './components/TaskRow';
export { NewTaskScreen } from './screens/NewTaskScreen';
export { TaskScreen } from './screens/TaskScreen';
export { TasksScreen } from './screens/TasksScreen';
