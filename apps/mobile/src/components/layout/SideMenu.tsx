import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Avatar,
  Box,
  Button,
  Icon,
  IconButton,
  IconDisc,
  Panel,
  StatusPill,
  Tappable,
  type ActionTile,
} from '../ui';

export type MenuItem = ActionTile & { count?: number };

type Props = {
  visible: boolean;
  onClose: () => void;
  name: string;
  role: string;
  dealership: string;
  items: readonly MenuItem[];
  onSignOut: () => void;
};

/** Closes itself before it runs what was chosen. */
export function SideMenu({
  visible,
  onClose,
  name,
  role,
  dealership,
  items,
  onSignOut,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const choose = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Panel label="Menu" onClose={onClose}>
      <Box
        className="relative w-5/6 max-w-xs flex-1 bg-surface"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Box className="items-end px-2 pt-1.5">
          <IconButton icon="close" label="Close menu" onPress={onClose} />
        </Box>
        <ScrollView contentContainerClassName="grow gap-4 px-gutter pb-gutter">
          <Box className="items-center gap-1">
            <Avatar name={name} size={72} />
            <AppText variant="heading" className="mt-1 max-w-full text-center">
              {name}
            </AppText>
            <AppText variant="detail" tone="muted" className="max-w-full text-center">
              {dealership}
            </AppText>
            <StatusPill label={role} tone="blue" />
          </Box>
          <Box className="grow">
            {items.map(({ label, icon, tone, count, onPress }) => (
              <Tappable
                key={label}
                role="button"
                onPress={choose(onPress)}
                className="min-h-14 flex-row items-center gap-3 active:opacity-60"
              >
                <IconDisc icon={icon} tone={tone} />
                <AppText variant="strong" className="flex-1">
                  {label}
                </AppText>
                {count ? <StatusPill label={String(count)} tone={tone ?? 'blue'} /> : null}
                <Icon name="chevron-forward" size={18} />
              </Tappable>
            ))}
          </Box>
          <Button
            label="Sign out"
            variant="danger"
            icon="log-out-outline"
            onPress={choose(onSignOut)}
          />
        </ScrollView>
      </Box>
    </Panel>
  );
}
