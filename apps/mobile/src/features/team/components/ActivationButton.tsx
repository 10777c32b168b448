import { commands, type Member } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { Button, confirm } from '@/components/ui';
import { showToast } from '@/services/toast';
import { attempt, useAccount } from '@/store';

const DEACTIVATION_WARNING =
  'They are signed out, and unsynced work on their phone cannot arrive until you reactivate them. ' +
  'Their customers and open items stay, and show “unassigned” until you reassign them.';

type Props = { member: Member };

export function ActivationButton({ member: { id, displayName, active } }: Props): ReactElement {
  const account = useAccount();
  const [sending, setSending] = useState(false);

  const setActive = async (wanted: boolean): Promise<void> => {
    setSending(true);
    await attempt(async () => {
      await account.sendNow(commands.editMember, id, { active: wanted });
      showToast(`${displayName} is ${wanted ? 'active again' : 'deactivated'}`);
    }, 'Changing a team member');
    setSending(false);
  };

  const deactivate = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Deactivate ${displayName}?`,
      message: DEACTIVATION_WARNING,
      confirmLabel: 'Deactivate',
      destructive: true,
    });
    if (agreed) await setActive(false);
  };

  return (
    <Button
      variant={active ? 'danger' : 'secondary'}
      label={active ? 'Deactivate' : 'Reactivate'}
      loading={sending}
      onPress={() => void (active ? deactivate() : setActive(true))}
    />
  );
}
