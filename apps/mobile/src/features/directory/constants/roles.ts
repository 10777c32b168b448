import type { Role } from '@crm/domain';

export const JOB_TITLES: Record<Role, string> = { rep: 'Rep', manager: 'Manager' };
