import type { Issue } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, IconLine } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { useHolderName, useRecord } from '@/store';

type Props = { issue: Issue };

export function IssueFacts({ issue }: Props): ReactElement {
  const customer = useRecord('customers', issue.customerId);
  const author = useRecord('members', issue.createdBy);
  const holder = useHolderName(issue.assigneeId);
  const by = author ? ` by ${author.displayName}` : '';
  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <IconLine
        icon="business-outline"
        text={issue.customerName}
        onPress={customer && (() => router.push(`/customers/${customer.id}`))}
      />
      <IconLine icon="person-outline" text={`Assignee: ${holder}`} />
      <IconLine icon="create-outline" text={`Logged ${formatDayTime(issue.createdAt)}${by}`} />
      {issue.resolvedAt && (
        <IconLine
          icon="checkmark-circle-outline"
          tone="green"
          text={`Resolved ${formatDayTime(issue.resolvedAt)}`}
        />
      )}
    </Card>
  );
}
