import type { ReactElement } from 'react';
import { AppText, Box, type TextTone } from '@/components/ui';

type Props = { label: string; value: string; tone?: TextTone; className?: string };

export function FigureCell({ label, value, tone, className }: Props): ReactElement {
  return (
    <Box accessible role="group" aria-label={`${label}: ${value}`} className={className}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="strong" tone={tone}>
        {value}
      </AppText>
    </Box>
  );
}
