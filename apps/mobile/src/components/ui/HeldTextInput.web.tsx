import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { HeldTextInputProps } from './HeldText';

const UNUSED_EVENTS = ['keydown', 'keypress', 'textInput', 'keyup', 'selectionchange'];

/** React walks up the whole tree for each event that reaches it. Of a letter, it needs `input` alone. */
function keepFromReact(event: Event): void {
  const isCommand = event instanceof KeyboardEvent && event.key.length > 1;
  if (!isCommand) event.stopPropagation();
}

/** The browser shows typing by itself, so React draws nothing for a keystroke. */
export function HeldTextInput({
  held,
  className = '',
  ...input
}: HeldTextInputProps): ReactElement {
  const ref = useRef<TextInput>(null);
  const [first] = useState(held.get);
  useLayoutEffect(() => {
    const box = ref.current as unknown as HTMLTextAreaElement;
    for (const name of UNUSED_EVENTS) box.addEventListener(name, keepFromReact);
    return held.subscribe(() => {
      if (box.value !== held.get()) box.value = held.get();
    });
  }, [held]);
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
