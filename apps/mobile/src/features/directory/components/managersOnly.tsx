import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { Page } from '@/components/layout';
import { NothingYet } from '@/components/ui';
import { useIsManager } from '@/store';

/** Turns away a rep who follows a link to the screen, or whose role changes while it is open. */
export function managersOnly(Screen: ComponentType): ComponentType {
  return function ManagersOnly(): ReactElement {
    if (useIsManager()) return <Screen />;
    return (
      <Page title="For managers">
        <NothingYet
          icon="lock-closed-outline"
          title="Only a manager can open this"
          action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
        />
      </Page>
    );
  };
}
