import type { IssueComment } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, Card, UnsyncedPill } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { useRecord, useUnsynced } from '@/store';

type Props = { comment: IssueComment };

export function CommentCard({ comment }: Props): ReactElement {
  const author = useRecord('members', comment.authorId);
  const unsynced = useUnsynced(comment.id);
  return (
    <Card testID="comment" className="gap-1 p-4">
      <Box className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="label" className="shrink">
          {author?.displayName}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatDayTime(comment.createdAt)}
        </AppText>
        {unsynced && <UnsyncedPill />}
      </Box>
      <AppText selectable>{comment.text}</AppText>
    </Card>
  );
}
