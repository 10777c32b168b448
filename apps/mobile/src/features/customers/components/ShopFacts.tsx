import type { Customer } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Avatar, Box, Card, IconLine } from '@/components/ui';
import { AddressLine, ContactLines } from '@/features/directory';
import { useHolderName } from '@/store';
import { LastVisitLine } from './LastVisitLine';
import { ShopPills } from './ShopPills';

type Props = { customer: Customer };

export function ShopFacts({ customer }: Props): ReactElement {
  const repName = useHolderName(customer.assignedRepId);
  return (
    <Card>
      <Box className="flex-row items-center gap-3">
        <Avatar name={customer.name} size={52} />
        <Box className="flex-1 gap-1">
          <AppText role="heading" variant="heading">
            {customer.name}
          </AppText>
          <ShopPills customer={customer} />
        </Box>
      </Box>
      <Box>
        <AddressLine customer={customer} />
        <ContactLines name={customer.name} phone={customer.phone} />
      </Box>
      <IconLine icon="pricetag-outline" text={`Account ${customer.accountNo}`} />
      <IconLine icon="person-outline" text={`Rep: ${repName}`} />
      <LastVisitLine customer={customer} />
    </Card>
  );
}
