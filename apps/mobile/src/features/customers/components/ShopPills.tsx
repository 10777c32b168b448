import type { Customer } from '@crm/domain';
import type { ReactElement } from 'react';
import { Box, StatusPill, UnsyncedPill } from '@/components/ui';
import { ShopTypePill } from '@/features/directory';
import { useUnsynced } from '@/store';

type Props = { customer: Customer };

export function ShopPills({ customer }: Props): ReactElement {
  const unsynced = useUnsynced(customer.id);
  return (
    <Box className="max-w-full flex-row flex-wrap gap-1.5">
      <ShopTypePill type={customer.type} />
      {customer.archived && <StatusPill label="Archived" tone="grey" />}
      {unsynced && <UnsyncedPill />}
    </Box>
  );
}
