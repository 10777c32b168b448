import type { Customer, Visit } from '@crm/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useAccount, useAccountState } from '@/store';
import { checkInUnplanned, openVisitIn, showVisit } from '../visiting';
import { CheckInButton } from './CheckInButton';

type Props = { customer: Customer };

/** Creates and starts an unplanned visit, or leads back to the one in progress at this shop. */
export function CheckInNowButton({ customer }: Props): ReactElement {
  const account = useAccount();
  const open = useAccountState(openVisitIn);
  const isHere = (visit: Visit): boolean => visit.customerId === customer.id;
  if (open && isHere(open)) {
    return (
      <Button large icon="location" label="Back to the visit" onPress={() => showVisit(open.id)} />
    );
  }
  return (
    <CheckInButton
      label="Check in now"
      isStarted={isHere}
      start={() => showVisit(checkInUnplanned(account, customer))}
    />
  );
}
