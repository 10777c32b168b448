import { commands, type Customer } from '@crm/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, confirm, Section } from '@/components/ui';
import { attempt, useAccount } from '@/store';
import type { ShopHistory } from '../hooks/useShopHistory';
import { ReassignSheet } from './ReassignSheet';

type Props = { customer: Customer; history: ShopHistory };

export function ManagerActions({ customer, history }: Props): ReactElement {
  const account = useAccount();
  const [reassigning, setReassigning] = useState(false);
  const { upcoming, past, issues, tasks } = history;
  const showsHistory = [upcoming, past, issues, tasks].some((records) => records.length > 0);

  const archive = async (): Promise<void> => {
    const sure = await confirm({
      title: `Archive ${customer.name}?`,
      message:
        'It leaves the customer list. Its history and planned visits stay, and you can restore it.',
      confirmLabel: 'Archive',
    });
    if (!sure) return;
    await attempt(() => account.submit(commands.editCustomer, customer.id, { archived: true }));
  };

  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: `Delete ${customer.name}?`,
      message: 'Its contacts go with it. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await attempt(() => {
      void account.submit(commands.removeCustomer, customer.id);
      router.dismissTo('/customers');
    });
  };

  return (
    <Section title="Manage">
      <Button
        variant="secondary"
        icon="swap-horizontal-outline"
        label="Reassign"
        onPress={() => setReassigning(true)}
      />
      {!customer.archived && (
        <Button variant="secondary" icon="archive-outline" label="Archive" onPress={archive} />
      )}
      {!showsHistory && (
        <Button variant="danger" icon="trash-outline" label="Delete customer" onPress={remove} />
      )}
      {reassigning && (
        <ReassignSheet customers={[customer]} onClose={() => setReassigning(false)} />
      )}
    </Section>
  );
}
