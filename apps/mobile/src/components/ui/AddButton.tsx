import type { ReactElement } from 'react';
import { shadows } from '@/theme';
import type { Action } from './Button';
import { Tappable } from './elements/elements';
import { Icon } from './Icon';

/** The space that scrolling content leaves at its end, so that the button covers nothing. */
export const ADD_BUTTON_ROOM = 96;

export function AddButton({ label, onPress }: Action): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-14 w-14 items-center justify-center rounded-full bg-brand active:bg-blue-ink"
      style={shadows.floating}
    >
      <Icon name="add" size={28} tone="white" />
    </Tappable>
  );
}
