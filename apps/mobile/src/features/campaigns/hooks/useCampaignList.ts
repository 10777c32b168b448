import { campaignPhase, type Campaign, type CampaignPhase } from '@crm/domain';
import { useRecords, useToday } from '@/store';

/** The campaigns on this phone by phase. In each, the start nearest to today comes first. */
export function useCampaignList(): Record<CampaignPhase, Campaign[]> {
  const campaigns = useRecords('campaigns');
  const today = useToday();
  const inPhase = (phase: CampaignPhase): Campaign[] =>
    campaigns
      .filter((campaign) => campaignPhase(campaign, today) === phase)
      .sort((a, b) => a.startDate.localeCompare(b.startDate));
  return {
    active: inPhase('active').reverse(),
    upcoming: inPhase('upcoming'),
    ended: inPhase('ended').reverse(),
  };
}
