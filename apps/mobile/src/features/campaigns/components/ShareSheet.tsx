import type { Campaign } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/form';
import {
  AppText,
  Box,
  Button,
  ChoicePills,
  CopyLine,
  NothingYet,
  Notice,
  Sheet,
} from '@/components/ui';
import { useRecordsWhere } from '@/store';
import { useCampaignShare } from '../hooks/useCampaignShare';

type Props = { campaign: Campaign; customerId: string; onClose: () => void };

/** Chooses the contact. The system sheet cannot address anyone, so their number is here to copy. */
export function ShareSheet({ campaign, customerId, onClose }: Props): ReactElement {
  const contacts = [
    ...useRecordsWhere('contacts', (contact) => contact.customerId === customerId),
  ].sort((a, b) => a.name.localeCompare(b.name));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const contact = contacts.find(({ id }) => id === chosenId) ?? contacts[0];
  const { messageFor, share, sharing, failure } = useCampaignShare(campaign, onClose);

  if (!contact) {
    const addContact = (): void => {
      onClose();
      router.push(`/contacts/new?customerId=${customerId}`);
    };
    return (
      <Sheet visible title="Share campaign" onClose={onClose}>
        <NothingYet
          icon="person-add-outline"
          title="No one to share with yet"
          hint="Campaigns go to a contact at the shop."
          action={{ label: 'Add contact', onPress: addContact }}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      {failure && <Notice kind="error" message={failure} />}
      <Button
        icon="share-outline"
        label="Share"
        spokenLabel={`Share with ${contact.name}`}
        loading={sharing}
        onPress={() => void share(contact)}
      />
    </>
  );
  return (
    <Sheet visible title="Share campaign" onClose={onClose} footer={footer}>
      <FieldFrame label="Contact">
        <ChoicePills
          label="Contact"
          options={contacts.map(({ id, name }) => ({ value: id, label: name }))}
          value={contact.id}
          onChange={setChosenId}
        />
        <Box>
          {contact.phone && <CopyLine text={contact.phone} />}
          {contact.email && <CopyLine text={contact.email} />}
        </Box>
      </FieldFrame>
      <FieldFrame label="Message">
        <Box className="rounded-control bg-page p-3">
          <AppText selectable variant="detail">
            {messageFor(contact)}
          </AppText>
        </Box>
      </FieldFrame>
    </Sheet>
  );
}
