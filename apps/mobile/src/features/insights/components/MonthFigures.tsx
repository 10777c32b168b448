import type { Insights, Month } from '@crm/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, NothingYet, Notice, Section } from '@/components/ui';
import { formatDayTime } from '@/services/format';
import { useIsManager } from '@/store';
import { monthName } from '../figureText';
import { MonthSwitch } from './MonthSwitch';
import { PerformanceTiles } from './PerformanceTiles';
import { RepRanking } from './RepRanking';
import { TopCustomers } from './TopCustomers';

const importSales = { label: 'Import sales', onPress: () => router.push('/import/sales') };

type Props = { insights: Insights; onChoose: (month: Month) => void };

export function MonthFigures({ insights, onChoose }: Props): ReactElement {
  const isManager = useIsManager();
  const { month, currentMonth, latestSalesMonth, lastImportAt, reps, topCustomers } = insights;
  const hasSales = latestSalesMonth !== null;
  const note = [
    month === currentMonth && 'Month to date',
    hasSales && lastImportAt && `Last import: ${formatDayTime(lastImportAt)}`,
  ];
  return (
    <>
      {!hasSales && (
        <NothingYet
          icon="bar-chart-outline"
          title={isManager ? 'No sales data yet — import to begin' : 'No sales data yet'}
          hint={isManager ? undefined : 'Your figures appear once your manager imports sales.'}
          action={isManager ? importSales : undefined}
        />
      )}
      <MonthSwitch
        month={month}
        isLast={month >= currentMonth && month >= (latestSalesMonth ?? month)}
        note={note.filter(Boolean).join('\n')}
        onChange={onChoose}
      />
      {hasSales && latestSalesMonth < month && (
        <Notice
          message={`No sales have been imported for ${monthName(month)} yet.`}
          action={{
            label: `Show ${monthName(latestSalesMonth)}`,
            onPress: () => onChoose(latestSalesMonth),
          }}
        />
      )}
      <PerformanceTiles figures={insights.totals} month={month} withSales={hasSales} />
      {hasSales && isManager && (
        <Button {...importSales} variant="secondary" icon="cloud-upload-outline" />
      )}
      {reps.length > 0 && (
        <Section title="Reps by sales">
          <RepRanking reps={reps} />
        </Section>
      )}
      {topCustomers.length > 0 && (
        <Section title="Top 10 customers">
          <TopCustomers customers={topCustomers} />
        </Section>
      )}
    </>
  );
}
