import { commands } from '@crm/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { goBack } from '@/components/layout';
import { DraftPage } from '@/features/directory';
import { useAccount, useDraftForm, useMe } from '@/store';

export function ProfileScreen(): ReactElement {
  const account = useAccount();
  const { id, displayName } = useMe();
  const draft = useDraftForm({
    name: 'profile',
    action: 'Changing your name',
    initial: { displayName },
    schema: commands.editMember.schema,
    save: (_values, changed) => account.sendNow(commands.editMember, id, changed),
    onSaved: goBack,
  });
  return (
    <DraftPage title="Profile" draft={draft}>
      <TextField
        control={draft.form.control}
        name="displayName"
        label="Name"
        kind="name"
        hint="Your team sees it, and it signs the campaigns that you share."
        onSubmitEditing={() => void draft.submit()}
      />
    </DraftPage>
  );
}
