import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordMissing } from '@/features/directory';
import { useOpenedRecord } from '@/store';
import { IssueForm } from '../components/IssueForm';

export function EditIssueScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { answer: issue, ...fetched } = useOpenedRecord('issues', id);
  return issue ? <IssueForm issue={issue} /> : <RecordMissing title="Issue" fetched={fetched} />;
}
