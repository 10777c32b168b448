import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionState } from '@/store';

/** Opens the routes that fit whoever is signed in. */
export function SessionRoutes(): ReactElement | null {
  const { phase } = useSessionState();
  if (phase === 'starting') return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={phase === 'ready'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'joining'}>
        <Stack.Screen name="join" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signed_out'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
    </Stack>
  );
}
