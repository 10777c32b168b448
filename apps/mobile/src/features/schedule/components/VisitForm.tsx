import { LIMITS } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField, FieldFrame, NumberField, TextField } from '@/components/form';
import { AppText, Box, Notice } from '@/components/ui';
import { AssigneeField, CustomerField, DraftPage } from '@/features/directory';
import { useMe, useRecords } from '@/store';
import { useVisitForm, type VisitStart } from '../hooks/useVisitForm';

export function VisitForm(start: VisitStart): ReactElement {
  const { visit } = start;
  const me = useMe();
  const anyCustomer = useRecords('customers').length > 0;
  const draft = useVisitForm(start);
  const { control } = draft.form;
  const customerId = useWatch({ control, name: 'customerId' });

  return (
    <DraftPage title={visit ? 'Edit visit' : 'New visit'} draft={draft}>
      {!visit && !anyCustomer && (
        <Notice
          message="A visit needs a customer, and you have none yet."
          action={{ label: 'Add a customer', onPress: () => router.replace('/customers/new') }}
        />
      )}
      {visit ? (
        <AppText variant="heading">{visit.customerName}</AppText>
      ) : (
        <CustomerField control={control} name="customerId" />
      )}
      <Box className="flex-row flex-wrap gap-x-3 gap-y-4">
        <Box className="grow basis-40">
          <DateTimeField control={control} name="day" label="Date" mode="date" />
        </Box>
        <Box className="grow basis-40">
          <DateTimeField control={control} name="time" label="Start time" mode="time" />
        </Box>
      </Box>
      <NumberField
        control={control}
        name="durationMin"
        label="Duration"
        kind="whole"
        hint={`In minutes, from ${LIMITS.visitMinutesMin} to ${LIMITS.visitMinutesMax}`}
      />
      <TextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder="Such as a stock check"
      />
      {me.role === 'manager' ? (
        <AssigneeField control={control} name="repId" customerId={customerId} />
      ) : (
        <FieldFrame label="Assignee">
          <AppText>{me.displayName}</AppText>
        </FieldFrame>
      )}
    </DraftPage>
  );
}
