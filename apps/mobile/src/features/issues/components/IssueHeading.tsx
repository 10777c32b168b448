import type { Issue } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, IconDisc, StatusPill, UnsyncedPill } from '@/components/ui';
import { PriorityPill } from '@/features/directory';
import { useUnsynced } from '@/store';
import { CATEGORY_LOOKS, ISSUE_STATUS_LOOKS } from '../constants/labels';

type Props = { issue: Issue };

export function IssueHeading({ issue }: Props): ReactElement {
  const unsynced = useUnsynced(issue.id, ...issue.photoIds);
  const category = CATEGORY_LOOKS[issue.category];
  const status = ISSUE_STATUS_LOOKS[issue.status];
  return (
    <Box className="flex-row items-center gap-3">
      <IconDisc icon={category.icon} tone={status.tone} />
      <Box className="flex-1 gap-1">
        <AppText variant="strong">{category.label}</AppText>
        <Box className="flex-row flex-wrap gap-1.5">
          <StatusPill {...status} />
          <PriorityPill priority={issue.priority} />
          {unsynced && <UnsyncedPill />}
        </Box>
      </Box>
    </Box>
  );
}
