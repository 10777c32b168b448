import type { Instant, Member } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, IconLine } from '@/components/ui';
import { formatMoney } from '@/services/format';
import { useDealership } from '@/store';
import { LastSync } from './LastSync';
import { MemberHeading } from './MemberHeading';

type Props = { member: Member; lastSyncAt: Instant | null | undefined };

export function MemberRow({ member, lastSyncAt }: Props): ReactElement {
  const { currency } = useDealership();
  const target = member.monthlyTarget;
  return (
    <Card onPress={() => router.push(`/team/${member.id}`)}>
      <MemberHeading member={member} />
      <LastSync at={lastSyncAt} />
      {target !== null && (
        <IconLine icon="flag-outline" text={`Target ${formatMoney(target, currency)} a month`} />
      )}
    </Card>
  );
}
