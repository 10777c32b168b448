import type { CampaignPhase, CampaignTarget } from '@crm/domain';
import type { Tone } from '@/theme';

export const TARGET_LABELS: Record<CampaignTarget, string> = {
  all: 'All shops',
  collision: 'Collision',
  mechanical: 'Mechanical',
};

export const PHASES: Record<CampaignPhase, { label: string; tone: Tone; none: string }> = {
  active: { label: 'Active', tone: 'green', none: 'No active campaigns' },
  upcoming: { label: 'Upcoming', tone: 'blue', none: 'No upcoming campaigns' },
  ended: { label: 'Ended', tone: 'grey', none: 'No ended campaigns' },
};
