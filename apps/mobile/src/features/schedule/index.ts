export { EditVisitScreen, NewVisitScreen } from './screens/VisitFormScreens';
export { WeekScreen } from './screens/WeekScreen';
