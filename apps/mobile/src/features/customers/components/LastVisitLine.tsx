import type { Customer } from '@crm/domain';
import type { ReactElement } from 'react';
import { IconLine } from '@/components/ui';
import { formatDay } from '@/services/format';

type Props = { customer: Customer };

export function LastVisitLine({ customer: { lastVisitAt } }: Props): ReactElement {
  const text = lastVisitAt ? `Last visit ${formatDay(lastVisitAt)}` : 'Never visited';
  return <IconLine icon="calendar-outline" text={text} />;
}
