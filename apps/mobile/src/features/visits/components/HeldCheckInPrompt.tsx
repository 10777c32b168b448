import type { Visit } from '@crm/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { isPanelShowing } from '@/components/ui';
import { useAccountState, useRecord } from '@/store';
import { CloseVisitSheet } from './CloseVisitSheet';

/** How long "not now" lasts. Nothing behind the check-in can sync until the question is answered. */
const ASK_AGAIN_MS = 5 * 60_000;
const LOOK_FOR_A_TURN_MS = 200;

/** Asks for the outcome of a visit, left open on another device, that holds up a check-in. */
export function HeldCheckInPrompt(): ReactElement | null {
  const visit = useRecord(
    'visits',
    useAccountState((state) => state.sync.heldByVisitId),
  );
  return visit?.status === 'in_progress' ? <OutcomeQuestion key={visit.id} visit={visit} /> : null;
}

function OutcomeQuestion({ visit }: { visit: Visit }): ReactElement | null {
  const [stage, setStage] = useState<'waiting' | 'asking' | 'put_off'>('waiting');
  useEffect(() => {
    if (stage === 'asking') return;
    const timer = setInterval(
      () => setStage(isPanelShowing() ? 'waiting' : 'asking'),
      stage === 'put_off' ? ASK_AGAIN_MS : LOOK_FOR_A_TURN_MS,
    );
    return () => clearInterval(timer);
  }, [stage]);

  if (stage !== 'asking') return null;
  return (
    <CloseVisitSheet
      visit={visit}
      title="Another visit is still open"
      message="Your new check-in is saved on this phone, and syncs once you say how that one ended."
      onClose={() => setStage('put_off')}
    />
  );
}
