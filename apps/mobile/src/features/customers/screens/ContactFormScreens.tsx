import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordMissing } from '@/features/directory';
import { useOpenedRecord } from '@/store';
import { ContactForm } from '../components/ContactForm';

export function NewContactScreen(): ReactElement {
  const { customerId = 'none' } = useLocalSearchParams<{ customerId?: string }>();
  const opened = useOpenedRecord('customers', customerId);
  if (!opened.answer) return <RecordMissing title="Customer" fetched={opened} />;
  return <ContactForm key={customerId} customerId={customerId} />;
}

export function EditContactScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const opened = useOpenedRecord('contacts', id);
  if (!opened.answer) return <RecordMissing title="Contact" fetched={opened} />;
  return <ContactForm key={id} customerId={opened.answer.customerId} contact={opened.answer} />;
}
