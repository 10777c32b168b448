import type { Outcome, Visit } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { AppText, Box, Button } from '@/components/ui';
import { attempt, useAccount } from '@/store';
import { checkOut } from '../visiting';
import { DateSheet } from './DateSheet';
import { OutcomeChoice } from './OutcomeChoice';

type Props = { visit: Visit };

export function CheckOutBar({ visit }: Props): ReactElement {
  const account = useAccount();
  const [outcome, setOutcome] = useState<Outcome>();
  const [blocked, setBlocked] = useState(false);
  const [dating, setDating] = useState(false);

  const press = (): void => {
    if (!outcome) setBlocked(true);
    else if (outcome === 'rescheduled') setDating(true);
    else void attempt(() => checkOut(account, visit.id, outcome));
  };

  const missing = blocked && !outcome;
  return (
    <Box className="gap-2">
      {missing && (
        <AppText role="alert" aria-live="assertive" variant="label" tone="red">
          Choose an outcome to check out
        </AppText>
      )}
      <OutcomeChoice value={outcome} missing={missing} onChange={setOutcome} />
      <Button large icon="exit-outline" label="Check out" onPress={press} />
      {dating && (
        <DateSheet
          visit={visit}
          title="New date"
          confirmLabel="Reschedule"
          onChoose={(at) => checkOut(account, visit.id, 'rescheduled', at)}
          onClose={() => setDating(false)}
        />
      )}
    </Box>
  );
}
