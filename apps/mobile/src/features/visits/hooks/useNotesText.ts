import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { HeldText } from '@/components/ui';
import { notesStatusIn, rowOf, tableOf, useAccount, useAccountState } from '@/store';

export interface NotesText {
  held: HeldText;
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
  const [held] = useState(() => new HeldText(notes.textOf(visitId) ?? stored));
  const [focused, setFocused] = useState(false);
  const storedHasAllTyped = useAccountState(
    (state) =>
      ['unsynced', 'synced'].includes(notesStatusIn(state, visitId)) &&
      rowOf(tableOf(state, 'visits'), visitId) !== undefined,
  );
  const differs = useSyncExternalStore(held.subscribe, () => held.get() !== stored);
  const outdated = differs && storedHasAllTyped;

  useLayoutEffect(() => {
    if (outdated && !focused && notes.textOf(visitId) === undefined) held.set(stored);
  }, [outdated, focused, notes, visitId, held, stored]);
  useEffect(() => () => void notes.commit(), [notes]);

  return {
    held,
    behind: outdated && focused,
    onChangeText(typed) {
      notes.type(visitId, typed, held.get());
      held.set(typed);
    },
    onFocus: () => setFocused(true),
    onBlur() {
      setFocused(false);
      void notes.commit();
    },
  };
}
