import type { ReactElement } from 'react';
import { AppText, Box, TextLink, type Action } from '@/components/ui';

type Props = Action & { question: string };

export function OtherWay({ question, ...action }: Props): ReactElement {
  return (
    <Box className="flex-row flex-wrap items-center justify-center gap-x-2">
      <AppText variant="detail" tone="muted" className="shrink">
        {question}
      </AppText>
      <TextLink {...action} />
    </Box>
  );
}
