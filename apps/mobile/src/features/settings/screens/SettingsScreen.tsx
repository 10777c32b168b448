import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout';
import { Button, Card, IconLine, Section } from '@/components/ui';
import { ReminderSettings } from '@/features/reminders';
import { useSignOut } from '@/features/sync';
import { MemberHeading } from '@/features/team';
import { useDealership, useMe } from '@/store';
import { LocationStatus } from '../components/LocationStatus';

export function SettingsScreen(): ReactElement {
  const me = useMe();
  const dealership = useDealership();
  const signOut = useSignOut();
  return (
    <Page title="Settings">
      <Section
        title="Profile"
        action={{ label: 'Edit', onPress: () => router.push('/settings/profile') }}
      >
        <Card>
          <MemberHeading member={me} />
          <IconLine icon="business-outline" text={dealership.name} />
        </Card>
        <Button
          variant="secondary"
          icon="key-outline"
          label="Change password"
          onPress={() => router.push('/settings/password')}
        />
      </Section>
      <Section title="Notifications">
        <ReminderSettings />
      </Section>
      <Section title="Location">
        <LocationStatus />
      </Section>
      <Button
        variant="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => void signOut()}
      />
    </Page>
  );
}
