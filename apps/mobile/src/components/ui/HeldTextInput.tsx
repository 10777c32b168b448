import { useSyncExternalStore, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { HeldTextInputProps } from './HeldText';

export function HeldTextInput({ held, ...input }: HeldTextInputProps): ReactElement {
  return <TextInput {...input} value={useSyncExternalStore(held.subscribe, held.get)} />;
}
