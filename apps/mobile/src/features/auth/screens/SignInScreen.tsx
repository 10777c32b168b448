import { signInSchema } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '@/components/form';
import { WelcomeFrame } from '@/components/layout';
import { Notice, Sheet, TextLink } from '@/components/ui';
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
      <View>
        <TextField
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          onSubmitEditing={form.submit}
        />
        <View className="-mb-2 items-end">
          <TextLink label="Forgot it?" onPress={() => router.push('/reset-password')} />
        </View>
      </View>
      <SubmitRow label="Sign in" form={form} />
      <View>
        <OtherWay question="New here?" label="Sign up" onPress={() => router.push('/sign-up')} />
        {serverAddress.changeable && (
          <OtherWay
            question={serverUrl}
            label="Change server"
            onPress={() => setChangingServer(true)}
          />
        )}
      </View>
      <Sheet visible={changingServer} title="Server" onClose={closeSheet}>
        <ServerAddressForm onDone={closeSheet} />
      </Sheet>
    </WelcomeFrame>
  );
}
