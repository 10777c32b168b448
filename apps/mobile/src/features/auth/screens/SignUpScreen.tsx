import { signUpSchema } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form';
import { WelcomeFrame } from '@/components/layout';
import { useSession } from '@/store';
import { OtherWay } from '../components/OtherWay';
import { SubmitRow } from '../components/SubmitRow';
import { PASSWORD_HINT } from '../constants/passwordHint';
import { useEntryForm } from '../hooks/useEntryForm';

export function SignUpScreen(): ReactElement {
  const session = useSession();
  const initial = { displayName: '', email: '', password: '' };
  const form = useEntryForm(signUpSchema, initial, 'Signing up', (values) =>
    session.signUp(values),
  );
  return (
    <WelcomeFrame title="Create your account">
      <TextField control={form.control} name="displayName" label="Name" kind="name" />
      <TextField control={form.control} name="email" label="Email" kind="email" />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        hint={PASSWORD_HINT}
        kind="newPassword"
        onSubmitEditing={form.submit}
      />
      <SubmitRow label="Create account" form={form} />
      <OtherWay
        question="Have an account?"
        label="Sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </WelcomeFrame>
  );
}
