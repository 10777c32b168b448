import type { Outcome, VisitStatus } from '@crm/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export type Look = { label: string; tone: Tone; icon?: IconName };

export const STATUS_LOOKS: Record<VisitStatus | 'missed', Look> = {
  planned: { label: 'Planned', tone: 'grey' },
  missed: { label: 'Missed', tone: 'red' },
  in_progress: { label: 'In progress', tone: 'blue' },
  completed: { label: 'Completed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
};

export const OUTCOME_LOOKS: Record<Outcome, Required<Look>> = {
  productive: { label: 'Productive', tone: 'green', icon: 'thumbs-up-outline' },
  no_contact: { label: 'No contact', tone: 'amber', icon: 'person-remove-outline' },
  rescheduled: { label: 'Rescheduled', tone: 'purple', icon: 'calendar-outline' },
};
