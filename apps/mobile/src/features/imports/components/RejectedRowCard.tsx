import type { RejectedRow } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Card } from '@/components/ui';

export function RejectedRowCard({ line, reason }: RejectedRow): ReactElement {
  return (
    <Card testID="rejected-row" className="gap-0.5 px-4 py-3">
      <AppText variant="label" tone="red">
        Line {line}
      </AppText>
      <AppText variant="detail" selectable>
        {reason}
      </AppText>
    </Card>
  );
}
