import type { Invite } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, CopyLine } from '@/components/ui';
import { ROLE_LABELS } from '@/features/directory';
import { formatDayTime } from '@/services/format';

type Props = { invite: Invite };

export function InviteCode({ invite }: Props): ReactElement {
  return (
    <Box>
      <CopyLine code text={invite.code} />
      <AppText variant="detail" tone="muted">
        {ROLE_LABELS[invite.role]} · expires {formatDayTime(invite.expiresAt)}
      </AppText>
    </Box>
  );
}
