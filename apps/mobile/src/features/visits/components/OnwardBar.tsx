import { inTimeOrder, isScheduledIn, localSpan, type Visit } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Box, Button } from '@/components/ui';
import { formatDay } from '@/services/format';
import { useAccount, useRecord, useRecordsWhere, useToday } from '@/store';
import { planNext } from '../visiting';
import { DateSheet } from './DateSheet';

type Props = { visit: Visit; onOpen: (visitId: string) => void };

/** After a visit: the next one to this shop, and the day's next stop. */
export function OnwardBar({ visit, onOpen }: Props): ReactElement {
  const account = useAccount();
  const today = useToday();
  const customer = useRecord('customers', visit.customerId);
  const [dating, setDating] = useState(false);
  const planned = useRecordsWhere(
    'visits',
    ({ status, repId }) => status === 'planned' && repId === visit.repId,
  );
  const span = localSpan(today);
  const ahead = inTimeOrder(planned.filter(({ scheduledAt }) => scheduledAt >= span.from));
  const nextHere = ahead.find(({ customerId }) => customerId === visit.customerId);
  const nextStop = ahead.find((each) => isScheduledIn(each, span));

  return (
    <Box className="gap-2">
      {nextHere && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={`Next visit: ${formatDay(nextHere.scheduledAt)}`}
          onPress={() => onOpen(nextHere.id)}
        />
      )}
      {!nextHere && customer && !customer.archived && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          label="Plan the next visit"
          onPress={() => setDating(true)}
        />
      )}
      {nextStop ? (
        <Button
          large
          label={`Next: ${nextStop.customerName}`}
          onPress={() => onOpen(nextStop.id)}
        />
      ) : (
        <Button large label="Back to Today" onPress={() => router.dismissTo('/')} />
      )}
      {dating && (
        <DateSheet
          visit={visit}
          title="Next visit"
          confirmLabel="Plan visit"
          onChoose={(at) => {
            planNext(account, visit, at);
            setDating(false);
          }}
          onClose={() => setDating(false)}
        />
      )}
    </Box>
  );
}
