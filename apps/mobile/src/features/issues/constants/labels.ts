import type { IssueCategory, IssueStatus } from '@crm/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const ISSUE_STATUS_LOOKS: Record<IssueStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'amber' },
  in_progress: { label: 'In progress', tone: 'blue' },
  resolved: { label: 'Resolved', tone: 'green' },
  closed: { label: 'Closed', tone: 'grey' },
};

export const CATEGORY_LOOKS: Record<IssueCategory, { label: string; icon: IconName }> = {
  wrong_part: { label: 'Wrong part', icon: 'swap-horizontal-outline' },
  damaged: { label: 'Damaged', icon: 'hammer-outline' },
  late_delivery: { label: 'Late delivery', icon: 'time-outline' },
  pricing: { label: 'Pricing', icon: 'pricetag-outline' },
  return: { label: 'Return', icon: 'return-down-back-outline' },
  other: { label: 'Other', icon: 'help-circle-outline' },
};
