import type { Visit } from '@crm/domain';
import { useHolderName, useRecord } from '@/store';

/** Who did something. Unlike the holder of an open item, they keep their name once deactivated. */
export function useMemberName(memberId: string | null | undefined): string {
  return useRecord('members', memberId)?.displayName ?? 'a former member';
}

export function useRepName({ repId, status }: Visit): string {
  const holder = useHolderName(repId);
  const visitor = useMemberName(repId);
  return status === 'planned' || status === 'in_progress' ? holder : visitor;
}
