import type { CustomerType } from '@crm/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const SHOP_TYPES: Record<CustomerType, { label: string; tone: Tone; icon: IconName }> = {
  collision: { label: 'Collision', tone: 'purple', icon: 'car-outline' },
  mechanical: { label: 'Mechanical', tone: 'blue', icon: 'construct-outline' },
};
