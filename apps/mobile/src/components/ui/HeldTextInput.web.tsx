import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { HeldTextInputProps } from './HeldText';

/** The browser shows typing by itself, so React draws nothing for a keystroke. */
export function HeldTextInput({
  held,
  className = '',
  ...input
}: HeldTextInputProps): ReactElement {
  const ref = useRef<TextInput>(null);
  const [first] = useState(held.get);
  useLayoutEffect(
    () =>
      held.subscribe(() => {
        const box = ref.current as unknown as HTMLTextAreaElement | null;
        if (box && box.value !== held.get()) box.value = held.get();
      }),
    [held],
  );
  // Contained, and no flex item: a keystroke then lays out the box alone, and not the whole page.
  return (
    <div>
      <TextInput
        {...input}
        ref={ref}
        defaultValue={first}
        className={`block w-full [contain:strict] ${className}`}
      />
    </div>
  );
}
