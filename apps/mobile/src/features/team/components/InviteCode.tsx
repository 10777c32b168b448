import type { Invite } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, CopyLine } from '@/components/ui';
import { JOB_TITLES } from '@/features/directory';
import { formatDayTime } from '@/services/format';

type Props = { invite: Invite };

export function InviteCode({ invite }: Props): ReactElement {
  return (
    <Box>
      <CopyLine code text={invite.code} />
      <AppText variant="detail" tone="muted">
        {JOB_TITLES[invite.role]} · expires {formatDayTime(invite.expiresAt)}
      </AppText>
    </Box>
  );
}
