import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionTiles } from '@/components/ui';
import { useAccount } from '@/store';

type Props = { visitId: string; customerId: string };

export function FollowUpTiles(params: Props): ReactElement {
  const { notes } = useAccount();
  const open = (pathname: '/issues/new' | '/tasks/new'): void => {
    void notes.commit();
    router.navigate({ pathname, params: { ...params } });
  };
  return (
    <ActionTiles
      actions={[
        {
          label: 'Log issue',
          icon: 'alert-circle-outline',
          tone: 'red',
          onPress: () => open('/issues/new'),
        },
        {
          label: 'Create follow-up task',
          icon: 'checkbox-outline',
          onPress: () => open('/tasks/new'),
        },
      ]}
    />
  );
}
