import type { CustomerType } from '@crm/domain';
import type { ReactElement } from 'react';
import { StatusPill } from '@/components/ui';
import { SHOP_TYPES } from '../constants/shopTypes';

type Props = { type: CustomerType };

export function ShopTypePill({ type }: Props): ReactElement {
  return <StatusPill {...SHOP_TYPES[type]} />;
}
