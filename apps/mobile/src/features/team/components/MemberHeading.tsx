import type { Member } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Avatar, Box, StatusPill } from '@/components/ui';
import { JOB_TITLES } from '@/features/directory';
import { ROLE_LOOKS } from '../constants/roles';

type Props = { member: Member };

export function MemberHeading({ member }: Props): ReactElement {
  return (
    <Box className="flex-row items-center gap-3">
      <Avatar name={member.displayName} />
      <Box className="flex-1">
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong" className="max-w-full">
            {member.displayName}
          </AppText>
          {member.active ? (
            <StatusPill label={JOB_TITLES[member.role]} tone={ROLE_LOOKS[member.role].tone} />
          ) : (
            <StatusPill label="Deactivated" tone="red" />
          )}
        </Box>
        <AppText variant="detail" tone="muted">
          {member.email}
        </AppText>
      </Box>
    </Box>
  );
}
