import { isOpenIssue, ISSUE_STATUSES } from '@crm/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { AppText, Card, Section, Stepper } from '@/components/ui';
import { RecordMissing } from '@/features/directory';
import { PhotoGallery } from '@/features/photos';
import { useOpenedRecord } from '@/store';
import { CommentThread } from '../components/CommentThread';
import { IssueFacts } from '../components/IssueFacts';
import { IssueHeading } from '../components/IssueHeading';
import { StatusButtons } from '../components/StatusButtons';
import { ISSUE_STATUS_LOOKS } from '../constants/labels';

const STEPS = ISSUE_STATUSES.map((status) => ISSUE_STATUS_LOOKS[status]);

export function IssueScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { answer: issue, ...fetched } = useOpenedRecord('issues', id);
  if (!issue) return <RecordMissing title="Issue" fetched={fetched} />;
  return (
    <Page title="Issue" footer={issue.status !== 'closed' && <StatusButtons issue={issue} />}>
      <Card testID="issue" className="gap-3 p-4">
        <IssueHeading issue={issue} />
        <AppText selectable>{issue.description}</AppText>
        <PhotoGallery ids={issue.photoIds} />
      </Card>
      <Card className="px-1 py-4">
        <Stepper steps={STEPS} current={ISSUE_STATUSES.indexOf(issue.status)} />
      </Card>
      <Section
        title="Details"
        action={{ label: 'Edit or reassign', onPress: () => router.push(`/issues/${id}/edit`) }}
      >
        <IssueFacts issue={issue} />
      </Section>
      <CommentThread key={id} issueId={id} fetch={!isOpenIssue(issue)} />
    </Page>
  );
}
