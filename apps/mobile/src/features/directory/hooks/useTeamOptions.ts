import type { Member } from '@crm/domain';
import type { Option } from '@/components/ui';
import { useRecords } from '@/store';
import { JOB_TITLES } from '../constants/roles';

const isActive = (member: Member): boolean => member.active;

/** The active members by name, for a picker; or those who pass `test`. */
export function useTeamOptions(test = isActive): Option[] {
  return useRecords('members')
    .filter(test)
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: JOB_TITLES[role],
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
