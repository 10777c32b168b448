import { formatMoney } from '@/services/format';
import { useDealership } from '@/store';

/** Writes amounts in the dealership's currency. */
export function useMoney(): (amount: number) => string {
  const { currency } = useDealership();
  return (amount) => formatMoney(amount, currency);
}
