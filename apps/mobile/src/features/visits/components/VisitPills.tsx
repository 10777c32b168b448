import { isMissed, type Visit } from '@crm/domain';
import type { ReactElement, ReactNode } from 'react';
import { Box, StatusPill, UnsyncedPill } from '@/components/ui';
import { ShopTypePill } from '@/features/directory';
import { useRecord, useToday } from '@/store';
import { OUTCOME_LOOKS, STATUS_LOOKS } from '../constants/looks';

type Props = { visit: Visit; unsynced: boolean; children?: ReactNode };

export function VisitPills({ visit, unsynced, children }: Props): ReactElement {
  const customer = useRecord('customers', visit.customerId);
  const today = useToday();
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      {customer && <ShopTypePill type={customer.type} />}
      <StatusPill {...STATUS_LOOKS[isMissed(visit, today) ? 'missed' : visit.status]} />
      {visit.outcome && <StatusPill {...OUTCOME_LOOKS[visit.outcome]} />}
      {children}
      {unsynced && <UnsyncedPill />}
    </Box>
  );
}
