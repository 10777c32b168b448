import { useEffect, useState } from 'react';

// A browser shrinks the page for its keyboard, so nothing needs to move.
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

/** More than an address bar that slides in takes. */
const LOWEST_KEYBOARD = 150;

/** A browser tells of its keyboard only by shrinking the view while a text box has the cursor. */
export function useKeyboardIsUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const view = window.visualViewport!;
    const height = (): number => view.height * view.scale;
    const isTyping = (): boolean => Boolean(document.activeElement?.matches('textarea'));
    let fullHeight = 0;
    const listening = new AbortController();
    const listen = (target: EventTarget, name: string, listener: () => void): void =>
      target.addEventListener(name, listener, { signal: listening.signal });
    listen(document, 'focusin', () => isTyping() && (fullHeight = height()));
    listen(document, 'focusout', () => setIsUp(false));
    listen(view, 'resize', () => {
      fullHeight = Math.max(fullHeight, height());
      setIsUp(isTyping() && fullHeight - height() > LOWEST_KEYBOARD);
    });
    return () => listening.abort();
  }, []);
  return isUp;
}
