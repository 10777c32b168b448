import type { Invite } from '@crm/domain';
import { useAccount, useFetched, useRecords, type Fetched } from '@/store';

/** The invites that can still be redeemed. Asked for again when someone joins. */
export function useOpenInvites(): Fetched<Invite[]> {
  const account = useAccount();
  return useFetched(`invites/${useRecords('members').length}`, async () => {
    const invites = await account.api.list<Invite>('/invites');
    return invites.filter(({ usedBy, expiresAt }) => usedBy === null && expiresAt > account.now());
  });
}
