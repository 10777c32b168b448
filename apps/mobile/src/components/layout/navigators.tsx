import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

export interface ScreenFocus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

export type StackProps = {
  /** Routes by name, and whether each may be opened now. */
  guards?: Record<string, boolean>;
  wrap?: (screen: { navigation: ScreenFocus; children: ReactElement }) => ReactElement;
};

export type TabsProps = {
  names: readonly string[];
  bar: (current: string, open: (name: string) => void) => ReactElement;
};

/** Each `Page` draws its own. */
const NO_HEADER = { headerShown: false };

export function StackedScreens({ guards = {}, wrap }: StackProps): ReactElement {
  return (
    <Stack screenOptions={NO_HEADER} screenLayout={wrap}>
      {Object.entries(guards).map(([name, guard]) => (
        <Stack.Protected key={name} guard={guard}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export function TabbedScreens({ names, bar }: TabsProps): ReactElement {
  return (
    <Tabs
      screenOptions={NO_HEADER}
      tabBar={({ state, navigation }) => bar(state.routes[state.index]!.name, navigation.navigate)}
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
