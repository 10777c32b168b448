import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Page } from '@/components/layout';
import { Button } from '@/components/ui';
import { countOf } from '@/services/format';
import { useRecords } from '@/store';
import { ReassignSheet } from '../components/ReassignSheet';
import { ShopList } from '../components/ShopList';
import { useSelection } from '../hooks/useSelection';

const ADD = { label: 'Add customer', onPress: () => router.push('/customers/new') };

export function ShopListScreen(): ReactElement {
  const customers = useRecords('customers');
  const selection = useSelection();
  const [reassigning, setReassigning] = useState(false);
  const { ids } = selection;
  const chosen = ids ? customers.filter(({ id }) => ids.has(id)) : [];

  const reassignButton = ids && (
    <Button
      label={`Reassign ${countOf(chosen.length, 'customer')}`}
      disabled={chosen.length === 0}
      onPress={() => setReassigning(true)}
    />
  );

  return (
    <Page tab title="Customers" scroll={false} add={ids ? undefined : ADD} footer={reassignButton}>
      <ShopList selection={selection} />
      {reassigning && (
        <ReassignSheet
          customers={chosen}
          onDone={selection.end}
          onClose={() => setReassigning(false)}
        />
      )}
    </Page>
  );
}
