import '../../global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/layout';

export default function App(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
