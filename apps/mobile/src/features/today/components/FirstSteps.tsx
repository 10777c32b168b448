import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTiles, type ActionTile } from '@/components/ui';
import { rowsOf, tableOf, useAccountState } from '@/store';

const INVITE: ActionTile = {
  label: 'Invite your reps',
  icon: 'person-add-outline',
  onPress: () => router.push('/team'),
};

const ADD_SHOPS: ActionTile = {
  label: 'Add your shops',
  icon: 'storefront-outline',
  onPress: () => router.navigate('/customers'),
};

/** Leads the manager of a new dealership to what it still lacks. */
export function FirstSteps(): ReactElement | null {
  const alone = useAccountState((state) => rowsOf(tableOf(state, 'members')).length === 1);
  const noShops = useAccountState((state) => rowsOf(tableOf(state, 'customers')).length === 0);
  const steps = [...(alone ? [INVITE] : []), ...(noShops ? [ADD_SHOPS] : [])];
  return steps.length > 0 ? <ActionTiles actions={steps} /> : null;
}
