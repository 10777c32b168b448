import { LIMITS } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, Card } from '@/components/ui';
import type { ImportColumn } from '../constants/importKinds';

type Props = { effect: string; columns: readonly ImportColumn[] };

export function FileGuide({ effect, columns }: Props): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="heading">
        A CSV file with these columns
      </AppText>
      {columns.map(({ name, about }) => (
        <Box key={name}>
          <AppText variant="label" tone="brand">
            {name}
          </AppText>
          <AppText variant="detail" tone="grey">
            {about}
          </AppText>
        </Box>
      ))}
      <AppText variant="detail" className="border-t border-line pt-3">
        {effect} A file can have up to {LIMITS.importRows.toLocaleString('en-US')} rows.
      </AppText>
    </Card>
  );
}
