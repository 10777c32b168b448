import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Box } from './elements/elements';
import { TextLink } from './TextLink';

type Props = { title: string; action?: Action; children?: ReactNode };

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Box className="gap-2">
      <Box className="flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="heading" className="shrink">
          {title}
        </AppText>
        {action && (
          <Box className="-my-2">
            <TextLink {...action} atEnd />
          </Box>
        )}
      </Box>
      {children}
    </Box>
  );
}
