import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordMissing } from '@/features/directory';
import { useOpenedRecord } from '@/store';
import { CustomerForm } from '../components/CustomerForm';

export function NewCustomerScreen(): ReactElement {
  return <CustomerForm />;
}

export function EditCustomerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useOpenedRecord('customers', id);
  if (!opened.answer) return <RecordMissing title="Customer" fetched={opened} />;
  return <CustomerForm key={id} customer={opened.answer} />;
}
