import { yearBefore, type CustomerInsights } from '@crm/domain';
import type { ReactElement } from 'react';
import { AppText, Box, Card, NothingYet, Section, SkeletonRows } from '@/components/ui';
import { explain } from '@/services/api';
import { rowOf, useAccountState } from '@/store';
import { growthText, growthTone, monthName } from '../figureText';
import { useFigures } from '../hooks/useFigures';
import { useMoney } from '../hooks/useMoney';
import { FigureCell } from './FigureCell';
import { MonthBars } from './MonthBars';

type Props = { customerId: string };

export function CustomerSales({ customerId }: Props): ReactElement {
  // The server has not heard of a customer whose creation is still queued.
  const onServer = useAccountState(
    ({ records }) => rowOf(records.confirmed.customers, customerId) !== undefined,
  );
  return (
    <Section title="Sales">
      {onServer ? <FetchedSales customerId={customerId} /> : <NoSales />}
    </Section>
  );
}

function NoSales(): ReactElement {
  return <NothingYet compact icon="bar-chart-outline" title="No sales in the last 12 months" />;
}

function FetchedSales({ customerId }: Props): ReactElement {
  const money = useMoney();
  const figures = useFigures<CustomerInsights>(`/insights/customers/${customerId}`);
  if (!figures.answer) {
    if (figures.loading) return <SkeletonRows count={1} />;
    return (
      <NothingYet
        compact
        icon="cloud-offline-outline"
        title={explain(figures.error, 'Loading sales')}
        action={{ label: 'Try again', onPress: figures.reload }}
      />
    );
  }

  const { month, months, sales, salesLastYear, growthPercent } = figures.answer;
  if (salesLastYear === 0 && months.every((each) => each.sales === 0)) return <NoSales />;
  return (
    <Card testID="customer-sales" className="gap-3 p-4">
      <Box className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <FigureCell label={`${monthName(month, 'MMM')} to date`} value={money(sales)} />
        <FigureCell label={monthName(yearBefore(month), 'MMM YYYY')} value={money(salesLastYear)} />
        <FigureCell
          label="Growth"
          value={growthText(growthPercent)}
          tone={growthTone(growthPercent)}
        />
      </Box>
      <MonthBars months={months} />
      <AppText variant="caption" tone="muted" className="text-center">
        12 months to {monthName(month)}
      </AppText>
    </Card>
  );
}
