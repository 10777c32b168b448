import { Activity, type ReactElement, type ReactNode } from 'react';

type Props = { shown: boolean; children: ReactNode };

/** Built out of sight while the rep reads, so that their next tap only has to show it. */
export function Prepared({ shown, children }: Props): ReactElement {
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}
