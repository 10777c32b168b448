import type { ReactElement } from 'react';
import { AppText, Box, Card, confirm, Notice, TextLink } from '@/components/ui';
import { copyText } from '@/services/clipboard';
import { formatDayTime } from '@/services/format';
import { attempt, useAccount, type QueuedWrite } from '@/store';
import { describeWrite, enteredText } from '../describeWrite';

type Props = { group: string; writes: readonly QueuedWrite[] };

/** A refused write, with those that depended on it. */
export function NotSentCard({ group, writes }: Props): ReactElement {
  const account = useAccount();
  const messages = new Set(writes.map((write) => write.refused?.message ?? ''));
  const copy = (): Promise<void> =>
    copyText(
      writes.map((write) => `${describeWrite(write)}\n${enteredText(write)}`.trim()).join('\n\n'),
    );
  const discard = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Discard for good?',
      message: 'The server does not have this. Copy first whatever you want to keep.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (agreed) await attempt(() => account.discard(group));
  };
  return (
    <Card testID="not-sent" className="gap-3 px-4 pb-1 pt-4">
      <Notice kind="error" message={[...messages].join('\n')} />
      {writes.map((write) => (
        <Box key={write.id}>
          <AppText variant="strong">{describeWrite(write)}</AppText>
          <AppText variant="detail" tone="muted">
            {formatDayTime(write.at)}
          </AppText>
          {enteredText(write) ? (
            <AppText selectable variant="detail">
              {enteredText(write)}
            </AppText>
          ) : null}
        </Box>
      ))}
      <Box className="flex-row flex-wrap justify-between gap-x-4 border-t border-line px-2">
        <TextLink label="Retry" onPress={() => void attempt(() => account.retry(group))} />
        <TextLink label="Copy" onPress={() => void copy()} />
        <TextLink label="Discard" tone="red" onPress={() => void discard()} />
      </Box>
    </Card>
  );
}
