import type { Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { AppText, Box, Button } from '@/components/ui';
import { attempt, useAccount, useRecord } from '@/store';
import { openVisitIn } from '../visiting';
import { CloseVisitSheet } from './CloseVisitSheet';

type Props = {
  label: string;
  /** Tells whether the visit in progress is the one that this button starts: a second tap. */
  isStarted: (open: Visit) => boolean;
  start: () => void;
};

/** Checks in. If another visit is open, it first asks for that one's outcome, and carries on. */
export function CheckInButton({ label, isStarted, start }: Props): ReactElement {
  const { store } = useAccount();
  const [leftOpenId, setLeftOpenId] = useState<string>();
  const leftOpen = useRecord('visits', leftOpenId);

  const press = (): void => {
    // From the store, because a second tap can come before the screen has redrawn.
    const open = openVisitIn(store.getState());
    if (!open) void attempt(start);
    else if (!isStarted(open)) setLeftOpenId(open.id);
  };

  return (
    <Box className="gap-2">
      <AppText variant="detail" tone="muted" className="text-center">
        Your location is recorded once, to show how close you are to the shop.
      </AppText>
      <Button large icon="location" label={label} onPress={press} />
      {leftOpen?.status === 'in_progress' && (
        <CloseVisitSheet
          visit={leftOpen}
          title="Finish your last visit"
          message="Say how it ended, and you are checked in here."
          onClose={() => setLeftOpenId(undefined)}
          onCheckedOut={press}
        />
      )}
    </Box>
  );
}
