import type { ReactElement } from 'react';
import { Card } from './Card';
import { Box } from './elements/elements';

type Props = { count?: number };

export function SkeletonRows({ count = 3 }: Props): ReactElement {
  return (
    <Box accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, row) => (
        <Card key={row} className="flex-row items-center gap-3 p-4">
          <Box className="h-touch w-touch rounded-full bg-line" />
          <Box className="flex-1 gap-2">
            <Box className="h-4 w-3/5 rounded-full bg-line" />
            <Box className="h-3 w-4/5 rounded-full bg-grey-tint" />
          </Box>
        </Card>
      ))}
    </Box>
  );
}
