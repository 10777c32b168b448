import { signInSchema } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/form';
import { WelcomeFrame } from '@/components/layout';
import { Box, Notice, Sheet, TextLink } from '@/components/ui';
import { serverAddress } from '@/services/serverAddress';
import { useSession, useSessionState } from '@/store';
import { OtherWay } from '../components/OtherWay';
import { ServerAddressForm } from '../components/ServerAddressForm';
import { SubmitRow } from '../components/SubmitRow';
import { useEntryForm } from '../hooks/useEntryForm';

export function SignInScreen(): ReactElement {
  const session = useSession();
  const { serverUrl, notice } = useSessionState();
  const [changingServer, setChangingServer] = useState(false);
  const form = useEntryForm(signInSchema, { email: '', password: '' }, 'Signing in', (values) =>
    session.signIn(values),
  );
  const closeSheet = (): void => setChangingServer(false);

  if (serverUrl === '') {
    return (
      <WelcomeFrame title="Find your dealership’s server">
        <ServerAddressForm onDone={closeSheet} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title="Welcome back">
      {notice ? <Notice kind="warning" message={notice} /> : null}
      <TextField control={form.control} name="email" label="Email" kind="email" />
      <Box>
        <TextField
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          onSubmitEditing={form.submit}
        />
        <Box className="-mb-2 items-end">
          <TextLink label="Forgot it?" onPress={() => router.push('/reset-password')} />
        </Box>
      </Box>
      <SubmitRow label="Sign in" form={form} />
      <Box>
        <OtherWay question="New here?" label="Sign up" onPress={() => router.push('/sign-up')} />
        {serverAddress.changeable && (
          <OtherWay
            question={serverUrl}
            label="Change server"
            onPress={() => setChangingServer(true)}
          />
        )}
      </Box>
      <Sheet visible={changingServer} title="Server" onClose={closeSheet}>
        <ServerAddressForm onDone={closeSheet} />
      </Sheet>
    </WelcomeFrame>
  );
}
