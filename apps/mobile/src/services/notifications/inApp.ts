import Toast from 'react-native-toast-message';
import type { Stop } from '../device';
import type { Announcement } from './types';

const SHOWN_MS = 8000;

const listeners = new Set<(path: string) => void>();
let waiting: Announcement[] = [];
let turn: ReturnType<typeof setTimeout> | undefined;

function showNext(): void {
  clearTimeout(turn);
  turn = undefined;
  const next = waiting.shift();
  if (!next) return;
  turn = setTimeout(showNext, SHOWN_MS);
  Toast.show({
    type: 'info',
    text1: next.body,
    text2: next.title,
    visibilityTime: SHOWN_MS,
    onPress() {
      inApp.open(next.path);
      showNext();
    },
  });
}

/** Announcements as toasts that open their record. There is room for one, so they take turns. */
export const inApp = {
  announce(announcement: Announcement): void {
    waiting.push(announcement);
    if (turn === undefined) showNext();
  },
  clear(): void {
    if (turn !== undefined) Toast.hide();
    waiting = [];
    showNext();
  },
  open(path: string): void {
    listeners.forEach((listener) => listener(path));
  },
  onOpen(listener: (path: string) => void): Stop {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
