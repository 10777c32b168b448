import { commands, type Visit } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack } from '@/components/layout';
import { ActionTiles, confirm, Section } from '@/components/ui';
import { attempt, useAccount } from '@/store';
import { cancel } from '../visiting';
import { DateSheet } from './DateSheet';

type Props = { visit: Visit };

export function PlanTiles({ visit }: Props): ReactElement {
  const account = useAccount();
  const [dating, setDating] = useState(false);

  const askToCancel = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Cancel this visit?',
      message: 'It stays in the schedule, marked as cancelled.',
      confirmLabel: 'Cancel visit',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) await attempt(() => cancel(account, visit.id));
  };
  const askToDelete = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Delete this visit?',
      message: `The planned visit to ${visit.customerName} is removed from the schedule.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!sure) return;
    await attempt(() => {
      void account.submit(commands.deleteVisit, visit.id);
      goBack();
    });
  };

  return (
    <Section title="Change of plan">
      <ActionTiles
        actions={[
          {
            label: 'Edit',
            icon: 'create-outline',
            onPress: () => router.navigate(`/visits/${visit.id}/edit`),
          },
          {
            label: 'Reschedule',
            icon: 'calendar-outline',
            tone: 'purple',
            onPress: () => setDating(true),
          },
          {
            label: 'Cancel',
            icon: 'close-circle-outline',
            tone: 'amber',
            onPress: () => void askToCancel(),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            tone: 'red',
            onPress: () => void askToDelete(),
          },
        ]}
      />
      {dating && (
        <DateSheet
          visit={visit}
          title="New date"
          confirmLabel="Reschedule"
          onChoose={(at) => cancel(account, visit.id, at)}
          onClose={() => setDating(false)}
        />
      )}
    </Section>
  );
}
