import { Activity, type ReactElement, type ReactNode } from 'react';
import { Box } from './elements/elements';

export type PreparedProps = { shown: boolean; className?: string; children: ReactNode };

/**
 * Built out of sight while the user reads, so that their next tap only has to show it. In a browser
 * it is an empty box until then, which a parent's `gap` counts, and it clips shadows and outlines.
 */
export function Prepared({ shown, className, children }: PreparedProps): ReactElement {
  return (
    <Activity mode={shown ? 'visible' : 'hidden'}>
      <Box className={className}>{children}</Box>
    </Activity>
  );
}
