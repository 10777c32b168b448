import type { ReactElement, ReactNode } from 'react';
import { AppText, Box } from '../ui';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

export function FieldFrame({ label, hint, error, children }: Props): ReactElement {
  return (
    <Box className="gap-1.5">
      <AppText variant="label" tone="brand">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="detail" tone="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Box>
  );
}
