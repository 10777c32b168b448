import type { Member } from '@crm/domain';
import { useRecords } from '@/store';

/** Everyone by name, with the deactivated last. */
export function useRoster(): Member[] {
  return [...useRecords('members')].sort(
    (a, b) => Number(b.active) - Number(a.active) || a.displayName.localeCompare(b.displayName),
  );
}
