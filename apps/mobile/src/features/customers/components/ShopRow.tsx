import type { Customer } from '@crm/domain';
import { memo, type ReactElement } from 'react';
import { AppText, Avatar, Box, Card, Icon, IconLine } from '@/components/ui';
import { useHolderName } from '@/store';
import { LastVisitLine } from './LastVisitLine';
import { ShopPills } from './ShopPills';

type Props = {
  customer: Customer;
  showRep: boolean;
  /** While several are being chosen: whether this one is. */
  checked?: boolean;
  onPress: (customerId: string) => void;
};

/** With the gap below it. */
export const usualRowHeight = (showRep: boolean): number => (showRep ? 126 : 104);

export const ShopRow = memo(function ShopRow({
  customer,
  showRep,
  checked,
  onPress,
}: Props): ReactElement {
  const repName = useHolderName(customer.assignedRepId);
  return (
    <Card
      checked={checked}
      onPress={() => onPress(customer.id)}
      className="flex-row items-center gap-3 p-3"
    >
      {checked !== undefined ? (
        <Box className="w-touch items-center">
          <Icon name={checked ? 'checkbox' : 'square-outline'} size={28} tone="brand" />
        </Box>
      ) : (
        <Avatar name={customer.name} />
      )}
      <Box className="flex-1 gap-0.5">
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="strong" numberOfLines={2} className="shrink">
            {customer.name}
          </AppText>
          <ShopPills customer={customer} />
        </Box>
        <IconLine
          icon="location-outline"
          text={customer.address || 'No address'}
          numberOfLines={1}
        />
        <LastVisitLine customer={customer} />
        {showRep && <IconLine icon="person-outline" text={repName} numberOfLines={1} />}
      </Box>
    </Card>
  );
});
