export { AppProviders } from './AppProviders';
export { goBack } from './goBack';
export { HeaderSlots, type HeaderSlotValues } from './HeaderSlots';
export { useKeyboardIsUp } from './keyboardAware';
export { MainTabs } from './MainTabs';
export { StackedScreens } from './navigators';
export { Page } from './Page';
export { SideMenu, type MenuItem } from './SideMenu';
export { WelcomeFrame } from './WelcomeFrame';
