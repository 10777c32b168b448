import { redeemInviteSchema } from '@crm/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { useSession } from '@/store';
import { useEntryForm } from '../hooks/useEntryForm';
import { SubmitRow } from './SubmitRow';

export function InviteForm(): ReactElement {
  const session = useSession();
  const form = useEntryForm(redeemInviteSchema, { code: '' }, 'Joining', ({ code }) =>
    session.redeemInvite(code),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint="The 6 characters that your manager gave you."
        kind="code"
        onSubmitEditing={form.submit}
      />
      <SubmitRow label="Join dealership" form={form} />
    </>
  );
}
