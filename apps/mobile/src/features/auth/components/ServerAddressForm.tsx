import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { useSession, useSessionState } from '@/store';
import { serverAddressSchema } from '../constants/serverAddressSchema';
import { useEntryForm } from '../hooks/useEntryForm';
import { SubmitRow } from './SubmitRow';

type Props = { onDone: () => void };

export function ServerAddressForm({ onDone }: Props): ReactElement {
  const session = useSession();
  const initial = { address: useSessionState().serverUrl };
  const form = useEntryForm(serverAddressSchema, initial, 'This', async ({ address }) => {
    await session.setServer(address);
    onDone();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="address"
        label="Server address"
        hint="Your manager can tell you this."
        kind="url"
        placeholder="https://crm.example.com"
        onSubmitEditing={form.submit}
      />
      <SubmitRow label="Use this server" form={form} />
    </>
  );
}
