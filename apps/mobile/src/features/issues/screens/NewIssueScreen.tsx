import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueForm } from '../components/IssueForm';

export function NewIssueScreen(): ReactElement {
  const { customerId, visitId } = useLocalSearchParams<{ customerId?: string; visitId?: string }>();
  return <IssueForm customerId={customerId || undefined} visitId={visitId || undefined} />;
}
