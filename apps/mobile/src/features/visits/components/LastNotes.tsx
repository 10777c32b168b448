import { lastNotes } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NothingYet, Section } from '@/components/ui';
import { useCustomerNotes } from '../hooks/useCustomerNotes';
import { NoteCard } from './NoteCard';

type Props = {
  customerId: string;
  /** The visit on screen, whose own notes are shown elsewhere. */
  except?: string;
};

export function LastNotes({ customerId, except }: Props): ReactElement {
  const notes = lastNotes(useCustomerNotes(customerId, { except }));
  const history = {
    label: 'Search all',
    onPress: () => router.navigate(`/customers/${customerId}/notes`),
  };
  return (
    <Section title="Last notes" action={notes.length > 0 ? history : undefined}>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {notes.length === 0 && (
        <NothingYet
          compact
          icon="document-text-outline"
          title="Nothing from earlier visits"
          hint="What you write during a visit shows here next time."
        />
      )}
    </Section>
  );
}
