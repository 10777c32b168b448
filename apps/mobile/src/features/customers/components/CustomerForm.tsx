import { commands, CUSTOMER_TYPES, type Customer, type CustomerType } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ChoiceField, NumberField, TextField } from '@/components/form';
import { goBack } from '@/components/layout';
import { AppText, Box, Section } from '@/components/ui';
import { DraftPage, SHOP_TYPES } from '@/features/directory';
import { useAccount, useDraftForm, useIsManager } from '@/store';
import { RepFields, type RepValues } from './RepFields';

type Values = RepValues &
  Pick<Customer, 'name' | 'accountNo' | 'address' | 'phone' | 'lat' | 'lng'> & {
    type: CustomerType | null;
  };

const TYPE_OPTIONS = CUSTOMER_TYPES.map((value) => ({ value, label: SHOP_TYPES[value].label }));

function valuesOf(customer: Customer | undefined): Values {
  return {
    name: customer?.name ?? '',
    type: customer?.type ?? null,
    accountNo: customer?.accountNo ?? '',
    address: customer?.address ?? '',
    phone: customer?.phone ?? '',
    lat: customer?.lat ?? null,
    lng: customer?.lng ?? null,
    assignedRepId: customer?.assignedRepId ?? null,
    moveOpenItems: true,
  };
}

type Props = { customer?: Customer };

export function CustomerForm({ customer }: Props): ReactElement {
  const account = useAccount();
  const isManager = useIsManager();
  const [id] = useState(() => customer?.id ?? account.newId());
  const draft = useDraftForm<Values>({
    name: `customer/${customer?.id ?? 'new'}`,
    initial: valuesOf(customer),
    schema: commands.createCustomer.schema,
    async save({ moveOpenItems, ...values }, changed) {
      // The schema has refused a form with no type.
      const type = values.type as CustomerType;
      if (!customer) return account.submit(commands.createCustomer, id, { ...values, type });
      if (Object.keys(changed).length === 0) return;
      return account.submit(commands.editCustomer, id, {
        ...changed,
        type: changed.type ?? undefined,
        // A pin is one fact: half of this edit must never pair with half of someone else's.
        ...(('lat' in changed || 'lng' in changed) && { lat: values.lat, lng: values.lng }),
        ...(changed.assignedRepId && { moveOpenItems }),
      });
    },
    onSaved: () => (customer ? goBack() : router.replace(`/customers/${id}`)),
  });
  const { control } = draft.form;

  return (
    <DraftPage title={customer ? 'Edit customer' : 'New customer'} draft={draft}>
      <TextField control={control} name="name" label="Business name" kind="name" />
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField control={control} name="accountNo" label="Account number" kind="code" />
      {isManager && <RepFields control={control} customers={customer ? [customer] : []} />}
      <TextField control={control} name="phone" label="Phone" kind="phone" />
      <TextField control={control} name="address" label="Address" kind="name" />
      <Section title="Location (optional)">
        <AppText variant="detail" tone="muted">
          Check-ins are measured from here. A rep can also set it during a visit.
        </AppText>
        <Box className="flex-row gap-3">
          <Box className="flex-1">
            <NumberField control={control} name="lat" label="Latitude" kind="signed" />
          </Box>
          <Box className="flex-1">
            <NumberField control={control} name="lng" label="Longitude" kind="signed" />
          </Box>
        </Box>
      </Section>
    </DraftPage>
  );
}
