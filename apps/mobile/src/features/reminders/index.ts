export { ReminderOffer } from './components/ReminderOffer';
export { ReminderSettings } from './components/ReminderSettings';
