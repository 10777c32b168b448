import { newDealershipSchema } from '@crm/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { useSession } from '@/store';
import { useEntryForm } from '../hooks/useEntryForm';
import { SubmitRow } from './SubmitRow';

export function NewDealershipForm(): ReactElement {
  const session = useSession();
  const form = useEntryForm(
    newDealershipSchema,
    { name: '' },
    'Creating a dealership',
    ({ name }) =>
      session.createDealership({
        name,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Dealership name"
        hint="You become its manager, and invite your reps from Team."
        kind="name"
        onSubmitEditing={form.submit}
      />
      <SubmitRow label="Create dealership" form={form} />
    </>
  );
}
