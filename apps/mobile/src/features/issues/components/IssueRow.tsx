import type { Issue } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Card, IconLine } from '@/components/ui';
import { useAgo, useHolderName } from '@/store';
import { IssueHeading } from './IssueHeading';

type Props = { issue: Issue };

export function IssueRow({ issue }: Props): ReactElement {
  const holder = useHolderName(issue.assigneeId);
  const ago = useAgo(issue.createdAt);
  return (
    <Card testID="issue-row" onPress={() => router.push(`/issues/${issue.id}`)}>
      <IssueHeading issue={issue} />
      <AppText variant="detail" numberOfLines={2}>
        {issue.description}
      </AppText>
      <IconLine icon="business-outline" text={issue.customerName} numberOfLines={1} />
      <IconLine icon="person-outline" text={`${holder} · logged ${ago}`} />
    </Card>
  );
}
