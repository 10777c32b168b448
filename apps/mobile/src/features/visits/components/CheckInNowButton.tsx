import type { Customer, Visit } from '@crm/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useAccountState } from '@/store';
import { openVisitIn, showVisit } from '../visiting';
import { CheckInButton } from './CheckInButton';

type Props = { customer: Customer; start: () => void };

/** Starts an unplanned visit, or leads back to the one in progress at this shop. */
export function CheckInNowButton({ customer, start }: Props): ReactElement {
  // The editor is drawn first: by the time this button changes, it is out of sight.
  const open = useDeferredValue(useAccountState(openVisitIn));
  const isHere = (visit: Visit): boolean => visit.customerId === customer.id;
  if (open && isHere(open)) {
    return (
      <Button large icon="location" label="Back to the visit" onPress={() => showVisit(open.id)} />
    );
  }
  return <CheckInButton label="Check in now" isStarted={isHere} start={start} />;
}
