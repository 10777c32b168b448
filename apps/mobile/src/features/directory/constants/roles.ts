import type { Role } from '@crm/domain';

export const ROLE_LABELS: Record<Role, string> = { rep: 'Rep', manager: 'Manager' };
