import { changePasswordSchema } from '@crm/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { goBack, Page } from '@/components/layout';
import { PASSWORD_HINT, SubmitRow, useEntryForm } from '@/features/auth';
import { showToast } from '@/services/toast';
import { useAccount } from '@/store';

export function PasswordScreen(): ReactElement {
  const { api } = useAccount();
  // Not a draft form: a password must never be written to the device's storage.
  const form = useEntryForm(
    changePasswordSchema,
    { currentPassword: '', newPassword: '' },
    'Changing your password',
    async (passwords) => {
      await api.post('/auth/change-password', passwords);
      showToast('Password changed');
      goBack();
    },
  );
  return (
    <Page title="Change password" footer={<SubmitRow label="Save" form={form} />}>
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={`${PASSWORD_HINT} Your other devices are signed out.`}
        onSubmitEditing={form.submit}
      />
    </Page>
  );
}
