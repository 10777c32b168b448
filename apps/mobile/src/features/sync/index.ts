export { SyncButton } from './components/SyncButton';
export { useSignOut } from './hooks/useSignOut';
export { useSyncToasts } from './hooks/useSyncToasts';
export { SyncScreen } from './screens/SyncScreen';
