import type { Contact } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Box, Card, IconButton, UnsyncedPill } from '@/components/ui';
import { ContactLines } from '@/features/directory';
import { useRecordsWhere, useUnsynced } from '@/store';
import { RecordSection } from './RecordSection';

type Props = { customerId: string };

export function ShopContacts({ customerId }: Props): ReactElement {
  const contacts = useRecordsWhere('contacts', (contact) => contact.customerId === customerId);
  return (
    <RecordSection
      title="Contacts"
      items={[...contacts].sort((a, b) => a.name.localeCompare(b.name))}
      renderItem={(contact) => <ContactCard contact={contact} />}
      empty={{ icon: 'person-outline', title: 'No contacts yet' }}
      action={{
        label: 'Add contact',
        onPress: () => router.push(`/contacts/new?customerId=${customerId}`),
      }}
    />
  );
}

function ContactCard({ contact }: { contact: Contact }): ReactElement {
  const unsynced = useUnsynced(contact.id);
  return (
    <Card className="py-2 pl-4 pr-2">
      <Box className="flex-row items-center gap-2">
        <Box className="flex-1">
          <AppText variant="strong">{contact.name}</AppText>
          {contact.role ? (
            <AppText variant="detail" tone="muted">
              {contact.role}
            </AppText>
          ) : null}
          {unsynced && <UnsyncedPill />}
        </Box>
        <IconButton
          icon="create-outline"
          label={`Edit ${contact.name}`}
          onPress={() => router.push(`/contacts/${contact.id}`)}
        />
      </Box>
      <ContactLines {...contact} />
    </Card>
  );
}
