import { yearBefore, type Month, type Performance } from '@crm/domain';
import type { ReactElement } from 'react';
import { FigureTiles, type FigureTile } from '@/components/ui';
import { ageText, growthText, growthTone, monthName, percentText } from '../figureText';
import { useMoney } from '../hooks/useMoney';

type Props = { figures: Performance; month: Month; withSales: boolean };

export function PerformanceTiles({ figures, month, withSales }: Props): ReactElement {
  const money = useMoney();
  const { target, growthPercent, completedVisits, productiveVisits } = figures;
  // For a team this is less than its sales, where some members have no target.
  const attained = ((target ?? 0) * (figures.attainmentPercent ?? 0)) / 100;
  const trend = growthTone(growthPercent);
  const sales: FigureTile[] = [
    { label: 'Sales', value: money(figures.sales), icon: 'cash-outline' },
    {
      label: 'Growth',
      value: growthText(growthPercent),
      icon: trend === 'red' ? 'trending-down-outline' : 'trending-up-outline',
      tone: trend === 'red' || trend === 'green' ? trend : 'grey',
      note: `All of ${monthName(yearBefore(month), 'MMM YYYY')}: ${money(figures.salesLastYear)}`,
      noteTone: trend,
    },
    {
      label: 'Of target',
      value: percentText(figures.attainmentPercent),
      icon: 'flag-outline',
      tone: 'purple',
      note: target === null ? 'No target set' : `${money(attained)} of ${money(target)}`,
    },
  ];
  const activity: FigureTile[] = [
    {
      label: 'Productive visits',
      value: percentText(figures.productivePercent),
      icon: 'checkmark-circle-outline',
      tone: 'green',
      note: `${productiveVisits} of ${completedVisits} in ${monthName(month, 'MMM')}`,
    },
    {
      label: 'Visits this week',
      value: figures.visitsThisWeek,
      icon: 'calendar-outline',
      note: 'Completed',
    },
    {
      label: 'Open issues',
      value: figures.openIssues,
      icon: 'alert-circle-outline',
      tone: 'amber',
      note: `Average age: ${ageText(figures.averageIssueAgeDays)}`,
    },
  ];
  return <FigureTiles columns={2} figures={withSales ? [...sales, ...activity] : activity} />;
}
