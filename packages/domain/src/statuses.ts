import { localDay } from './days';
import type { Campaign, CustomerType, Day, Issue, IssueStatus, Visit } from './records';

export function isMissed(visit: Pick<Visit, 'status' | 'scheduledAt'>, today: Day): boolean {
  return visit.status === 'planned' && localDay(visit.scheduledAt) < today;
}

export function isOpenIssue(issue: Pick<Issue, 'status'>): boolean {
  return issue.status === 'open' || issue.status === 'in_progress';
}

/** "Resolve" on an open issue is two writes: it passes through in_progress. */
export const NEXT_ISSUE_STATUSES: Record<IssueStatus, readonly IssueStatus[]> = {
  open: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed', 'open'],
  closed: [],
};

export type CampaignPhase = 'upcoming' | 'active' | 'ended';

/** Both of a campaign's dates are days on which it runs. */
export function campaignPhase({ startDate, endDate }: Campaign, today: Day): CampaignPhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'active';
}

export function campaignApplies(campaign: Campaign, type: CustomerType, today: Day): boolean {
  const running = campaignPhase(campaign, today) === 'active';
  return running && (campaign.target === 'all' || campaign.target === type);
}
