import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTiles } from '@/components/ui';

type Props = { customerId: string };

export function ShopActions({ customerId }: Props): ReactElement {
  const open = (href: Href) => (): void => router.push(href);
  return (
    <ActionTiles
      actions={[
        {
          label: 'Schedule visit',
          icon: 'calendar-outline',
          onPress: open(`/visits/new?customerId=${customerId}`),
        },
        {
          label: 'Log issue',
          icon: 'alert-circle-outline',
          tone: 'red',
          onPress: open(`/issues/new?customerId=${customerId}`),
        },
        {
          label: 'Edit',
          icon: 'create-outline',
          tone: 'purple',
          onPress: open(`/customers/${customerId}/edit`),
        },
      ]}
    />
  );
}
