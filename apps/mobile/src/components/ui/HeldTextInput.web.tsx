import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { HeldTextInputProps } from './HeldText';

const UNUSED_EVENTS = ['keydown', 'keypress', 'textInput', 'keyup', 'selectionchange'];
const COMMAND_KEYS = ['Enter', 'Escape', 'Tab'];

const boxes = new WeakSet<EventTarget>();

/** React walks the whole tree, twice, for each event that it sees. Of typing, it needs `input` alone. */
function keepFromReact(event: Event): void {
  const isCommand = event instanceof KeyboardEvent && COMMAND_KEYS.includes(event.key);
  if (boxes.has(event.target!) && !isCommand) event.stopPropagation();
}

for (const name of UNUSED_EVENTS) addEventListener(name, keepFromReact, { capture: true });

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
    boxes.add(box);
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
