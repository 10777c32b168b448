import type { Priority } from '@crm/domain';
import type { ReactElement } from 'react';
import { StatusPill } from '@/components/ui';
import { PRIORITY_LABELS } from '../constants/priorities';

type Props = { priority: Priority };

/** Normal priority goes without saying. */
export function PriorityPill({ priority }: Props): ReactElement | null {
  if (priority === 'normal') return null;
  const label = `${PRIORITY_LABELS[priority]} priority`;
  return <StatusPill label={label} tone={priority === 'high' ? 'red' : 'grey'} />;
}
