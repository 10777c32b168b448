import { useEffect, useRef, useState } from 'react';
import { notesStatusIn, rowOf, tableOf, useAccount, useAccountState } from '@/store';

export interface NotesText {
  text: string;
  /** The visit holds text from another device, which the editor shows once it is left. */
  behind: boolean;
  onChangeText(text: string): void;
  onFocus(): void;
  onBlur(): void;
}

/**
 * The editor's text. While the editor has the cursor only the keyboard changes it, so no sync can
 * move the cursor; the rest of the time it follows the visit's `stored` notes.
 */
export function useNotesText(visitId: string, stored: string): NotesText {
  const { notes } = useAccount();
  const storedHasAllTyped = useAccountState(
    (state) =>
      ['unsynced', 'synced'].includes(notesStatusIn(state, visitId)) &&
      rowOf(tableOf(state, 'visits'), visitId) !== undefined,
  );
  const [text, setText] = useState(() => notes.textOf(visitId) ?? stored);
  const [focused, setFocused] = useState(false);
  const differs = storedHasAllTyped && text !== stored;
  if (differs && !focused) setText(stored);

  // Dictation and autocorrect can report twice before React has drawn once.
  const held = useRef(text);
  useEffect(() => {
    held.current = text;
  }, [text]);
  useEffect(() => () => void notes.commit(), [notes]);

  return {
    text,
    behind: differs && focused,
    onChangeText(typed) {
      notes.type(visitId, typed, held.current);
      held.current = typed;
      setText(typed);
    },
    onFocus: () => setFocused(true),
    onBlur() {
      setFocused(false);
      void notes.commit();
    },
  };
}
