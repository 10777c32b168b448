import { ROLES, type Role } from '@crm/domain';
import { JOB_TITLES } from '@/features/directory';
import type { Tone } from '@/theme';

export const ROLE_LOOKS: Record<Role, { tone: Tone; hint: string }> = {
  rep: { tone: 'blue', hint: 'A rep sees their own customers, visits and tasks.' },
  manager: { tone: 'purple', hint: 'A manager sees everything and runs the team.' },
};

export const ROLE_CHOICES = ROLES.map((value) => ({ value, label: JOB_TITLES[value] }));
