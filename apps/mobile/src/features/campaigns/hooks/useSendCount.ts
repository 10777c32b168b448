import type { CampaignPhase } from '@crm/domain';
import { explain } from '@/services/api';
import { countOf } from '@/services/format';
import { useHistory, useIsManager, useRecordsWhere } from '@/store';

/** In words: the whole team's sends for a manager, and a rep's own for a rep. */
export function useSendCount(campaignId: string, phase: CampaignPhase): string {
  const isManager = useIsManager();
  const sends = useRecordsWhere('campaignSends', (send) => send.campaignId === campaignId);
  // An ended campaign's sends may lie outside what the phone keeps.
  const { loading, error } = useHistory('campaignSends', phase === 'ended' ? { campaignId } : null);
  if (sends.length === 0 && loading) return 'Counting sends…';
  if (sends.length === 0 && error) return explain(error, 'Counting its sends');
  return countOf(sends.length, 'send') + (isManager ? '' : ' by you');
}
