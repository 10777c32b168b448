export { SubmitRow } from './components/SubmitRow';
export { PASSWORD_HINT } from './constants/passwordHint';
export { useEntryForm } from './hooks/useEntryForm';
export { JoinScreen } from './screens/JoinScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
