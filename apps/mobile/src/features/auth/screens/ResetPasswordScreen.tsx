import { resetPasswordSchema } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { WelcomeFrame } from '@/components/layout';
import { useSession } from '@/store';
import { OtherWay } from '../components/OtherWay';
import { SubmitRow } from '../components/SubmitRow';
import { PASSWORD_HINT } from '../constants/passwordHint';
import { useEntryForm } from '../hooks/useEntryForm';

export function ResetPasswordScreen(): ReactElement {
  const session = useSession();
  const initial = { email: '', code: '', newPassword: '' };
  const form = useEntryForm(resetPasswordSchema, initial, 'Setting a password', (values) =>
    session.resetPassword(values),
  );
  return (
    <WelcomeFrame
      title="Set a new password"
      subtitle="Ask a manager, or whoever runs the server, for a reset code."
    >
      <TextField control={form.control} name="email" label="Email" kind="email" />
      <TextField control={form.control} name="code" label="Reset code" kind="code" />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={PASSWORD_HINT}
        kind="newPassword"
        onSubmitEditing={form.submit}
      />
      <SubmitRow label="Set password" form={form} />
      <OtherWay
        question="Remembered it?"
        label="Sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </WelcomeFrame>
  );
}
