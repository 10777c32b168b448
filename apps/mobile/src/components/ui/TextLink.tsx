import type { ReactElement } from 'react';
import { AppText, type TextTone } from './AppText';
import type { Action } from './Button';
import { Tappable } from './elements/elements';

type Props = Action & {
  tone?: TextTone;
  /** At the right margin, where a label shorter than its target must keep to the right. */
  atEnd?: boolean;
};

/** A small action that lines up with the text around it. */
export function TextLink({ label, onPress, tone = 'brand', atEnd }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className={`min-h-touch min-w-touch justify-center active:opacity-50 ${atEnd ? 'items-end' : ''}`}
    >
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Tappable>
  );
}
