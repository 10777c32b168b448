import type { TopCustomer } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { AppText, Box, Card, Tappable } from '@/components/ui';
import { colors, tones } from '@/theme';
import { useMoney } from '../hooks/useMoney';

const BAR = { height: 8, rx: 4 };

type Props = { customers: readonly TopCustomer[] };

export function TopCustomers({ customers }: Props): ReactElement {
  const money = useMoney();
  const highest = Math.max(...customers.map(({ sales }) => sales));
  return (
    <Card testID="top-customers" className="px-4 py-2">
      {customers.map(({ customerId, name, sales }) => (
        <Tappable
          key={customerId}
          role="button"
          aria-label={`${name}: ${money(sales)}`}
          onPress={() => router.push(`/customers/${customerId}`)}
          className="min-h-touch gap-1 py-2 active:opacity-60"
        >
          <Box className="flex-row justify-between gap-3">
            <AppText variant="detail" numberOfLines={1} className="shrink">
              {name}
            </AppText>
            <AppText variant="label" className="shrink-0">
              {money(sales)}
            </AppText>
          </Box>
          <Svg width="100%" height={BAR.height}>
            <Rect {...BAR} width="100%" fill={tones.grey.tint} />
            <Rect {...BAR} width={`${((sales / highest) * 100).toFixed(1)}%`} fill={colors.brand} />
          </Svg>
        </Tappable>
      ))}
    </Card>
  );
}
