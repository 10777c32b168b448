import type { Option } from '@/components/ui';
import { useRecords } from '@/store';
import { ROLE_LABELS } from '../constants/roles';

/** The active members by name, for a picker. */
export function useTeamOptions(): Option[] {
  return useRecords('members')
    .filter((member) => member.active)
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: ROLE_LABELS[role],
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
