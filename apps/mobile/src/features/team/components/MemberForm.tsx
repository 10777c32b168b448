import { commands, type Member } from '@crm/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, NumberField } from '@/components/form';
import { goBack } from '@/components/layout';
import { Card, confirm, Section } from '@/components/ui';
import { DraftPage } from '@/features/directory';
import { useAccount, useDealership, useDraftForm, useMe } from '@/store';
import { ROLE_CHOICES, ROLE_LOOKS } from '../constants/roles';
import { useLastSyncs } from '../hooks/useLastSyncs';
import { ActivationButton } from './ActivationButton';
import { LastSync } from './LastSync';
import { MemberHeading } from './MemberHeading';
import { ResetCode } from './ResetCode';

const STEP_DOWN = {
  title: 'Become a rep?',
  message: 'You will see only your own customers, and only another manager can undo this.',
  confirmLabel: 'Become a rep',
  destructive: true,
};

type Props = { member: Member };

export function MemberForm({ member }: Props): ReactElement {
  const account = useAccount();
  const isMe = useMe().id === member.id;
  const { currency } = useDealership();
  const lastSyncAt = useLastSyncs().answer?.get(member.id);
  const draft = useDraftForm({
    name: `member/${member.id}`,
    action: 'Changing a team member',
    initial: { role: member.role, monthlyTarget: member.monthlyTarget },
    schema: commands.editMember.schema,
    save: (_values, changed) => account.sendNow(commands.editMember, member.id, changed),
    onSaved: goBack,
  });
  const { control } = draft.form;
  const role = useWatch({ control, name: 'role' });

  const save = async (): Promise<void> => {
    if (!isMe || role === 'manager' || (await confirm(STEP_DOWN))) await draft.submit();
  };

  return (
    <DraftPage title="Team member" draft={draft} onSave={save}>
      <Card>
        <MemberHeading member={member} />
        <LastSync at={lastSyncAt} />
      </Card>
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        options={ROLE_CHOICES}
        hint={ROLE_LOOKS[role].hint}
      />
      <NumberField
        control={control}
        name="monthlyTarget"
        label="Monthly target"
        hint={`Sales in ${currency}. Leave it empty for no target.`}
      />
      {!isMe && (
        <Section title="Access">
          {member.active && <ResetCode member={member} />}
          <ActivationButton member={member} />
        </Section>
      )}
    </DraftPage>
  );
}
