import type { ReactElement } from 'react';
import { AppText, Box, Card, IconDisc, Notice } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { attempt, isUpload, useAccount, type QueuedWrite } from '@/store';
import { describeWrite } from '../describeWrite';

type Props = {
  write: QueuedWrite;
  /** The server keeps failing on it, and it holds up those behind. */
  stuck: boolean;
};

export function WaitingRow({ write, stuck }: Props): ReactElement {
  const account = useAccount();
  const setAside = (): void => void attempt(() => account.setAside(write.id));
  return (
    <Card testID="waiting">
      <Box className="flex-row items-center gap-3">
        <IconDisc icon={isUpload(write) ? 'image-outline' : 'cloud-upload-outline'} tone="amber" />
        <Box className="flex-1">
          <AppText variant="strong">{describeWrite(write)}</AppText>
          <AppText variant="detail" tone="muted">
            {formatDayTime(write.at)}
          </AppText>
        </Box>
      </Box>
      {stuck && (
        <Notice
          kind="warning"
          message="The server keeps failing on this. Set it aside to let the rest go; it is kept under Not sent."
          action={{ label: 'Set aside', onPress: setAside }}
        />
      )}
    </Card>
  );
}
