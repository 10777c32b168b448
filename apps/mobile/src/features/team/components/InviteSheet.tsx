import type { Invite, Role } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/form';
import { AppText, Button, ChoicePills, Notice, Sheet } from '@/components/ui';
import { explain } from '@/services/api';
import { useAccount } from '@/store';
import { ROLE_CHOICES, ROLE_LOOKS } from '../constants/roles';
import { InviteCode } from './InviteCode';

type Props = { onClose: () => void };

export function InviteSheet({ onClose }: Props): ReactElement {
  const { api } = useAccount();
  const [role, setRole] = useState<Role>('rep');
  const [invite, setInvite] = useState<Invite | null>(null);
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const create = (): void => {
    setAsking(true);
    api
      .post<Invite>('/invites', { role }, 'code')
      .then(setInvite, (error: unknown) => setFailure(explain(error, 'Creating an invite')))
      .finally(() => setAsking(false));
  };

  const button = invite ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Create invite code" loading={asking} onPress={create} />
  );
  return (
    <Sheet visible title="Invite a member" onClose={onClose} footer={button}>
      {invite ? (
        <>
          <InviteCode invite={invite} />
          <AppText variant="detail">
            They create an account in the app, then enter this code to join. It works once.
          </AppText>
        </>
      ) : (
        <>
          <FieldFrame label="Role" hint={ROLE_LOOKS[role].hint}>
            <ChoicePills label="Role" options={ROLE_CHOICES} value={role} onChange={setRole} />
          </FieldFrame>
          {failure && <Notice kind="error" message={failure} />}
        </>
      )}
    </Sheet>
  );
}
