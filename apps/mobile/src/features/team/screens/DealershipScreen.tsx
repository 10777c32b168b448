import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { goBack } from '@/components/layout';
import { DraftPage } from '@/features/directory';
import { useAccount, useDealership, useDraftForm } from '@/store';

export function DealershipScreen(): ReactElement {
  const { api, sync } = useAccount();
  const { name, timeZone, currency } = useDealership();
  // The server checks the fields: a phone's own list of time zones may be incomplete.
  const draft = useDraftForm({
    name: 'dealership',
    action: 'Changing the dealership',
    initial: { name, timeZone, currency },
    async save(_values, data) {
      await api.request({ method: 'PATCH', url: '/dealership', data, expect: 'id' });
      await sync.records();
    },
    onSaved: goBack,
  });
  const { control } = draft.form;
  return (
    <DraftPage title="Dealership" draft={draft}>
      <TextField control={control} name="name" label="Dealership name" kind="name" />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        kind="url"
        hint="Such as America/Chicago. It decides when the weeks and months of Insights begin."
      />
      <TextField
        control={control}
        name="currency"
        label="Currency"
        kind="code"
        hint="Three letters, such as USD. Amounts are relabelled, not converted."
      />
    </DraftPage>
  );
}
