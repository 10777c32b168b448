import type { Instant, Member } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { AppText, Button, Card, CopyLine } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { attempt, useAccount } from '@/store';

type Reset = { code: string; expiresAt: Instant };

type Props = { member: Member };

export function ResetCode({ member }: Props): ReactElement {
  const { api } = useAccount();
  const [reset, setReset] = useState<Reset | null>(null);
  const [asking, setAsking] = useState(false);

  const create = async (): Promise<void> => {
    setAsking(true);
    await attempt(
      async () => setReset(await api.post<Reset>(`/members/${member.id}/reset-code`, {}, 'code')),
      'Creating a reset code',
    );
    setAsking(false);
  };

  if (!reset) {
    return (
      <Button
        variant="secondary"
        icon="key-outline"
        label="Password reset code"
        loading={asking}
        onPress={() => void create()}
      />
    );
  }
  return (
    <Card className="px-4 pb-4 pt-2">
      <CopyLine code text={reset.code} />
      <AppText variant="detail" tone="muted">
        With this code, {member.displayName} sets a new password from the sign-in screen. It works
        once, and expires {formatDayTime(reset.expiresAt)}.
      </AppText>
    </Card>
  );
}
