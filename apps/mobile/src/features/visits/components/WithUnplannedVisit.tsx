import type { Customer } from '@crm/domain';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Prepared } from '@/components/ui';
import { useAccount } from '@/store';
import { useRoutedVisit } from '../hooks/useRoutedVisit';
import { checkInUnplanned, expectedVisit } from '../visiting';
import { CheckInNowButton } from './CheckInNowButton';
import { VisitPage } from './VisitPage';

type Props = {
  customer: Customer | undefined;
  /** The customer's page, given its "Check in now" button. */
  children: (checkInNow: ReactNode) => ReactElement;
};

/**
 * Shows an unplanned visit in the place of its customer's page. A screen of its own could not be
 * built until the tap, and would take over twice as long to open.
 */
export function WithUnplannedVisit({ customer, children }: Props): ReactElement {
  const account = useAccount();
  const isFocused = useIsFocused();
  const [openId, open] = useRoutedVisit('visit');
  const [nextId, setNextId] = useState(() => account.newId());
  const visiting = openId !== '';

  const shop = customer?.archived ? undefined : customer;
  const start = (at: Customer): void => {
    setNextId(account.newId());
    checkInUnplanned(account, nextId, at);
    open(nextId);
  };
  const id = openId || nextId;
  const expected = shop && isFocused && !visiting ? expectedVisit(account, id, shop) : undefined;

  return (
    <>
      <Prepared shown={!visiting} className="absolute inset-0">
        {!visiting &&
          children(shop && <CheckInNowButton customer={shop} start={() => start(shop)} />)}
      </Prepared>
      <Prepared shown={visiting} className="absolute inset-0">
        {(visiting || expected) && <VisitPage key={id} id={id} expected={expected} onOpen={open} />}
      </Prepared>
    </>
  );
}
