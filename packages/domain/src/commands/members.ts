import * as yup from 'yup';
import { command } from '../command';
import { choice, filledText, flag, number } from '../fields';
import { LIMITS } from '../limits';
import { readWhere } from '../reads';
import { ROLES, type Member } from '../records';
import { conflict } from '../refusal';

const LARGEST_TARGET = 1_000_000_000;

const isActiveManager = (member: Member): boolean => member.active && member.role === 'manager';

export const editMember = command({
  label: 'Change team member',
  method: 'PATCH',
  collection: 'members',
  schema: yup.object({
    displayName: filledText('Name', LIMITS.name),
    role: choice('Role', ROLES),
    active: flag('Active'),
    monthlyTarget: number('Monthly target', 0, LARGEST_TARGET).nullable(),
  }),
  *run(workspace, id, { displayName, role, active, monthlyTarget }) {
    const member = yield* workspace.open('members', id);
    const ownNameOnly =
      id === workspace.actor.id && [role, active, monthlyTarget].every((set) => set === undefined);
    if (!ownNameOnly) workspace.requireManager('change a team member');
    const changed = workspace.update('members', member, {
      displayName,
      role,
      active,
      monthlyTarget: monthlyTarget && Math.round(monthlyTarget * 100) / 100,
    });
    if (isActiveManager(member) && !isActiveManager(changed)) {
      const managers = yield* readWhere('members', { role: 'manager', active: true }, 2);
      if (managers.length < 2) {
        throw conflict('last_manager', 'A dealership needs at least one active manager');
      }
    }
  },
});

export const markAlertAnnounced = command({
  label: 'Mark alert as seen',
  method: 'PATCH',
  collection: 'alerts',
  schema: yup.object({ announced: flag('Announced').required() }),
  *run(workspace, id, { announced }) {
    workspace.update('alerts', yield* workspace.open('alerts', id), { announced });
  },
});
