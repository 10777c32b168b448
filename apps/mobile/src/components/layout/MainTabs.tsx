import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Box, Icon, Tappable } from '../ui';
import { TabbedScreens } from './navigators';

const TABS = [
  { name: 'index', label: 'Today', icon: 'home' },
  { name: 'schedule', label: 'Schedule', icon: 'calendar' },
  { name: 'customers', label: 'Customers', icon: 'people' },
  { name: 'insights', label: 'Insights', icon: 'bar-chart' },
] as const;

type Props = {
  /** Sits on the tab bar on every tab: the way back to a visit in progress. */
  above?: ReactNode;
};

export function MainTabs({ above }: Props): ReactElement {
  return (
    <TabbedScreens
      names={TABS.map(({ name }) => name)}
      bar={(current, open) => <TabBar current={current} onOpen={open} above={above} />}
    />
  );
}

type BarProps = Props & { current: string; onOpen: (name: string) => void };

function TabBar({ current, onOpen, above }: BarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box className="bg-page">
      <Box className="w-full max-w-column self-center">{above}</Box>
      <Box className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
        <Box role="tablist" className="w-full max-w-column flex-row self-center">
          {TABS.map(({ name, label, icon }) => {
            const selected = name === current;
            const tone = selected ? 'brand' : 'muted';
            return (
              <Tappable
                key={name}
                role="tab"
                aria-selected={selected}
                onPress={() => onOpen(name)}
                className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
              >
                <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
                <AppText
                  variant="caption"
                  tone={tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {label}
                </AppText>
              </Tappable>
            );
          })}
        </Box>
      </Box>
    </Box>
  );
}
