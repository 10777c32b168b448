import { PRIORITIES, type Priority } from '@crm/domain';
import type { Choice } from '@/components/ui';

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

export const PRIORITY_CHOICES: Choice<Priority>[] = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));
