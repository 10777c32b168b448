import { useEffect, useState, type ReactElement } from 'react';
import { useAccountState, useRecord } from '@/store';
import { CloseVisitSheet } from './CloseVisitSheet';

/** How long "not now" lasts. Nothing behind the check-in can sync until the question is answered. */
const ASK_AGAIN_MS = 5 * 60_000;

/** Asks for the outcome of a visit, left open on another device, that holds up a check-in. */
export function HeldCheckInPrompt(): ReactElement | null {
  const visit = useRecord(
    'visits',
    useAccountState((state) => state.sync.heldByVisitId),
  );
  const [putOff, setPutOff] = useState<string>();
  useEffect(() => {
    if (putOff === undefined) return;
    const timer = setTimeout(() => setPutOff(undefined), ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [putOff]);

  if (visit?.status !== 'in_progress' || visit.id === putOff) return null;
  return (
    <CloseVisitSheet
      visit={visit}
      title="Another visit is still open"
      message="Your new check-in is saved on this phone, and syncs once you say how that one ended."
      onClose={() => setPutOff(visit.id)}
    />
  );
}
