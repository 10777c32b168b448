import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { SideMenu, type MenuItem } from '@/components/layout';
import { JOB_TITLES } from '@/features/directory';
import { useSignOut } from '@/features/sync';
import { useDealership, useMe } from '@/store';

type Destination = Omit<MenuItem, 'onPress'> & { href: Href; managersOnly?: true };

const DESTINATIONS: Destination[] = [
  { label: 'Issues', icon: 'alert-circle-outline', tone: 'red', href: '/issues' },
  { label: 'Tasks', icon: 'checkbox-outline', tone: 'green', href: '/tasks' },
  { label: 'Campaigns', icon: 'megaphone-outline', tone: 'purple', href: '/campaigns' },
  { label: 'Team', icon: 'people-outline', tone: 'blue', href: '/team', managersOnly: true },
  { label: 'Settings', icon: 'settings-outline', tone: 'grey', href: '/settings' },
];

type Props = { visible: boolean; onClose: () => void };

export function MemberMenu(props: Props): ReactElement {
  const me = useMe();
  const dealership = useDealership();
  const signOut = useSignOut();
  const items = DESTINATIONS.filter((item) => !item.managersOnly || me.role === 'manager').map(
    ({ href, ...item }) => ({ ...item, onPress: () => router.push(href) }),
  );
  return (
    <SideMenu
      {...props}
      name={me.displayName}
      role={JOB_TITLES[me.role]}
      dealership={dealership.name}
      items={items}
      onSignOut={() => void signOut()}
    />
  );
}
