import type { Instant, Member } from '@crm/domain';
import { useAccount, useFetched, type Fetched } from '@/store';

/** By member id. Asked for afresh, because a member's sync is not a change that phones pull. */
export function useLastSyncs(): Fetched<Map<string, Instant | null>> {
  const { api } = useAccount();
  return useFetched('lastSyncs', async () => {
    const members = await api.list<Member>('/members');
    return new Map(members.map(({ id, lastSyncAt }) => [id, lastSyncAt]));
  });
}
