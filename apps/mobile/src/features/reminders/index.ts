export { ReminderOffer } from './components/ReminderOffer';
export { ReminderSettings } from './components/ReminderSettings';
export { ReminderWatcher } from './components/ReminderWatcher';
