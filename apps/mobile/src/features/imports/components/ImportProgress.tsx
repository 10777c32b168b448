import type { ReactElement } from 'react';
import { ProgressBar } from 'react-native-paper';
import { AppText, Box, Card } from '@/components/ui';

type Props = { fileName: string; sent: number };

export function ImportProgress({ fileName, sent }: Props): ReactElement {
  const label = `${sent < 1 ? 'Sending' : 'Importing'} ${fileName}…`;
  return (
    <Card className="gap-3 p-4">
      <AppText variant="strong" aria-live="polite">
        {label}
      </AppText>
      <Box className="h-1">
        <ProgressBar aria-label={label} progress={sent} indeterminate={sent >= 1} />
      </Box>
    </Card>
  );
}
