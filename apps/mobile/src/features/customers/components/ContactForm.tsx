import { commands, type Contact } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/form';
import { goBack } from '@/components/layout';
import { AppText, Button, confirm } from '@/components/ui';
import { DraftPage } from '@/features/directory';
import { attempt, useAccount, useDraftForm, useRecord } from '@/store';

type Props = { customerId: string; contact?: Contact };

export function ContactForm({ customerId, contact }: Props): ReactElement {
  const account = useAccount();
  const customer = useRecord('customers', customerId);
  const [id] = useState(() => contact?.id ?? account.newId());
  const draft = useDraftForm({
    name: contact ? `contact/${id}` : `contact/new/${customerId}`,
    initial: {
      name: contact?.name ?? '',
      role: contact?.role ?? '',
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
    },
    schema: commands.editContact.schema,
    async save(values, changed) {
      if (!contact) return account.submit(commands.addContact, id, { ...values, customerId });
      if (Object.keys(changed).length > 0) return account.submit(commands.editContact, id, changed);
    },
    onSaved: goBack,
  });
  const { control } = draft.form;

  const remove = async (): Promise<void> => {
    const title = `Delete ${contact?.name}?`;
    const message = 'This cannot be undone.';
    if (!(await confirm({ title, message, confirmLabel: 'Delete', destructive: true }))) return;
    await attempt(() => {
      void account.submit(commands.deleteContact, id);
      draft.discard();
      goBack();
    });
  };

  return (
    <DraftPage title={contact ? 'Edit contact' : 'New contact'} draft={draft}>
      <AppText variant="heading">{customer?.name}</AppText>
      <TextField control={control} name="name" label="Name" kind="name" />
      <TextField
        control={control}
        name="role"
        label="Role"
        kind="name"
        placeholder="Such as Parts Manager"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        hint="Give a phone, an e-mail or both."
      />
      <TextField control={control} name="email" label="Email" kind="email" />
      {contact && <Button variant="danger" label="Delete contact" onPress={remove} />}
    </DraftPage>
  );
}
