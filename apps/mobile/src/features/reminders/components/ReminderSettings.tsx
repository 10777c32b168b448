import { VISIT_LEAD_MINUTES } from '@crm/domain';
import type { ReactElement } from 'react';
import { Card, SwitchRow } from '@/components/ui';
import { attempt } from '@/store';
import { chooseReminders, useReminderSettings } from '../hooks/useReminderSettings';
import { PermissionNotice } from './PermissionNotice';

const SWITCHES = [
  {
    name: 'visits',
    label: 'Visit reminders',
    hint: `${VISIT_LEAD_MINUTES} minutes before a visit`,
  },
  { name: 'tasks', label: 'Task reminders', hint: 'At 8:00 on the day a task is due' },
  { name: 'assignments', label: 'Assignments', hint: 'When you are given an issue or a task' },
] as const;

/** A card of this device's switches, and what the system allows. */
export function ReminderSettings(): ReactElement | null {
  const settings = useReminderSettings();
  if (!settings) return null;
  return (
    <Card>
      {SWITCHES.map(({ name, ...words }) => (
        <SwitchRow
          key={name}
          {...words}
          value={settings[name]}
          onChange={(on) => void attempt(() => chooseReminders({ [name]: on }))}
        />
      ))}
      <PermissionNotice permission={settings.permission} />
    </Card>
  );
}
