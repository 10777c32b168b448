export { HeldCheckInPrompt } from './components/HeldCheckInPrompt';
export { LastNotes } from './components/LastNotes';
export { OpenVisitBar } from './components/OpenVisitBar';
export { VisitRow } from './components/VisitRow';
export { WithUnplannedVisit } from './components/WithUnplannedVisit';
export { OUTCOME_LOOKS, STATUS_LOOKS } from './constants/looks';
export { NoteHistoryScreen } from './screens/NoteHistoryScreen';
export { VisitScreen } from './screens/VisitScreen';
