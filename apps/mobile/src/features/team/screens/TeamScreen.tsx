import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { AppText, Button, Card, IconLine, Notice, Section, SkeletonRows } from '@/components/ui';
import { explain } from '@/services/api';
import { useAccount, useDealership, useLoaded } from '@/store';
import { InviteCode } from '../components/InviteCode';
import { InviteSheet } from '../components/InviteSheet';
import { MemberRow } from '../components/MemberRow';
import { useLastSyncs } from '../hooks/useLastSyncs';
import { useOpenInvites } from '../hooks/useOpenInvites';
import { useRoster } from '../hooks/useRoster';

export function TeamScreen(): ReactElement {
  const { sync } = useAccount();
  const dealership = useDealership();
  const loaded = useLoaded();
  const members = useRoster();
  const lastSyncs = useLastSyncs();
  const invites = useOpenInvites();
  const [inviting, setInviting] = useState(false);
  const failure = lastSyncs.error ?? invites.error;

  const refresh = (): void => {
    void sync.records();
    lastSyncs.reload();
    invites.reload();
  };
  const closeInvite = (): void => {
    setInviting(false);
    invites.reload();
  };

  return (
    <Page
      title="Team"
      onRefresh={refresh}
      footer={
        <Button
          icon="person-add-outline"
          label="Invite a member"
          onPress={() => setInviting(true)}
        />
      }
    >
      {failure !== undefined && (
        <Notice
          kind="warning"
          message={explain(failure, 'Checking invites and last syncs')}
          action={{ label: 'Try again', onPress: refresh }}
        />
      )}
      <Section title="Members" action={{ label: 'Refresh', onPress: refresh }}>
        {!loaded && <SkeletonRows />}
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            lastSyncAt={lastSyncs.answer?.get(member.id)}
          />
        ))}
      </Section>
      {invites.answer?.length ? (
        <Section title="Open invites">
          {invites.answer.map((invite) => (
            <Card key={invite.code} className="px-4 pb-3 pt-1">
              <InviteCode invite={invite} />
            </Card>
          ))}
        </Section>
      ) : null}
      <Section
        title="Dealership"
        action={{ label: 'Edit', onPress: () => router.push('/team/dealership') }}
      >
        <Card>
          <AppText variant="strong">{dealership.name}</AppText>
          <IconLine icon="time-outline" text={dealership.timeZone} />
          <IconLine icon="cash-outline" text={dealership.currency} />
        </Card>
      </Section>
      {inviting && <InviteSheet onClose={closeInvite} />}
    </Page>
  );
}
