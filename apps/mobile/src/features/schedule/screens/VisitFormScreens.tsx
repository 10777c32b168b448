import { isDay } from '@crm/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { SkeletonRows } from '@/components/ui';
import { RecordMissing } from '@/features/directory';
import { useLoaded, useOpenedRecord } from '@/store';
import { VisitForm } from '../components/VisitForm';

export function NewVisitScreen(): ReactElement {
  const { customerId, day } = useLocalSearchParams<{ customerId?: string; day?: string }>();
  if (!useLoaded()) {
    return (
      <Page title="New visit">
        <SkeletonRows />
      </Page>
    );
  }
  return (
    <VisitForm customerId={customerId || undefined} day={day && isDay(day) ? day : undefined} />
  );
}

export function EditVisitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useOpenedRecord('visits', id);
  if (!opened.answer) return <RecordMissing title="Visit" fetched={opened} />;
  return <VisitForm key={id} visit={opened.answer} />;
}
