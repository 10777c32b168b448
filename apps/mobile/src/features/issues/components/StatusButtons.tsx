import { commands, type Issue } from '@crm/domain';
import type { ReactElement } from 'react';
import { Box, Button, confirm } from '@/components/ui';
import { attempt, useAccount } from '@/store';
import { ISSUE_MOVES, type IssueMove } from '../constants/moves';

// "Close issue" appears where "Resolve" was, and there is no way back from it.
const CLOSING = {
  title: 'Close this issue?',
  message: 'A closed issue cannot be reopened.',
  confirmLabel: 'Close for good',
};

type Props = { issue: Issue };

export function StatusButtons({ issue }: Props): ReactElement {
  const account = useAccount();
  const moves = ISSUE_MOVES[issue.status];

  const move = async ({ through }: IssueMove): Promise<void> => {
    if (through.includes('closed') && !(await confirm(CLOSING))) return;
    const at = account.now();
    await Promise.all(
      through.map((status) => account.submit(commands.editIssue, issue.id, { status, at })),
    );
  };

  return (
    <Box className="flex-row flex-wrap gap-2">
      {moves.map((one) => (
        <Box key={one.label} className="grow basis-32">
          <Button
            label={one.label}
            variant={one === moves.at(-1) ? 'primary' : 'secondary'}
            onPress={() => void attempt(() => move(one))}
          />
        </Box>
      ))}
    </Box>
  );
}
