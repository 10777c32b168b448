import type { ReactElement } from 'react';
import { AppText, type TextTone } from './AppText';
import type { Action } from './Button';
import { Tappable } from './elements/elements';

type Props = Action & { tone?: TextTone };

/** A small action that lines up with the text around it. */
export function TextLink({ label, onPress, tone = 'brand' }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-touch min-w-touch justify-center active:opacity-50"
    >
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Tappable>
  );
}
