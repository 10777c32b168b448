import type { Customer } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, Box, Card, Section } from '@/components/ui';
import { AddressLine, ContactLines } from '@/features/directory';
import { formatDay } from '@/services/format';
import { useRecord, useRecordsWhere } from '@/store';
import { useMemberName } from '../hooks/useMemberName';
import { LastNotes } from './LastNotes';
import { OpenItems } from './OpenItems';

type Props = { visitId: string; customerId: string };

/** What a rep wants to know before walking in. All of it is on the phone. */
export function Briefing({ visitId, customerId }: Props): ReactElement {
  const customer = useRecord('customers', customerId);
  if (!customer) {
    return (
      <AppText variant="detail" tone="muted">
        This shop is no longer assigned to you, so its details are not shown.
      </AppText>
    );
  }
  return (
    <>
      <ShopCard customer={customer} />
      <LastNotes customerId={customerId} except={visitId} />
      <OpenItems customerId={customerId} />
    </>
  );
}

function ShopCard({ customer }: { customer: Customer }): ReactElement {
  const mover = useMemberName(customer.pinMovedBy);
  const contacts = [...useRecordsWhere('contacts', (each) => each.customerId === customer.id)];
  contacts.sort((a, b) => a.name.localeCompare(b.name));
  const details = {
    label: 'View customer',
    // Not `navigate`: an unplanned visit is at its customer's address already.
    onPress: () => router.push(`/customers/${customer.id}`),
  };
  return (
    <Section title="Shop and contacts" action={details}>
      <Card className="px-4 py-2">
        <AddressLine customer={customer} />
        <ContactLines name={customer.name} phone={customer.phone} />
        <AppText variant="caption" tone="muted" className="py-2">
          Account {customer.accountNo}
          {customer.pinMovedAt &&
            customer.lat !== null &&
            ` · Location set by ${mover} on ${formatDay(customer.pinMovedAt)}`}
        </AppText>
        {contacts.map((contact) => (
          <Box key={contact.id} className="border-t border-line pt-3">
            <AppText variant="strong">
              {contact.name}
              {contact.role ? <AppText tone="muted"> · {contact.role}</AppText> : null}
            </AppText>
            <ContactLines {...contact} />
          </Box>
        ))}
      </Card>
    </Section>
  );
}
