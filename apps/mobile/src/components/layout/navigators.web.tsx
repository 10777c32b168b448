// One element for each screen. In a browser, the router's Stack and Tabs put each in several boxes
// for headers and animations, which every tap and keystroke would pay for.
import { Navigator, Stack, TabRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { StackProps, TabsProps } from './navigators';

export function StackedScreens({ guards = {}, wrap }: StackProps): ReactElement {
  return (
    <Navigator>
      {Object.entries(guards).map(([name, guard]) => (
        <Stack.Protected key={name} guard={guard}>
          <Navigator.Screen name={name} />
        </Stack.Protected>
      ))}
      <Screens wrap={wrap} />
    </Navigator>
  );
}

export function TabbedScreens({ names, bar }: TabsProps): ReactElement {
  return (
    <Navigator router={TabRouter}>
      {names.map((name) => (
        <Navigator.Screen key={name} name={name} />
      ))}
      <ScreensOverBar bar={bar} />
    </Navigator>
  );
}

function ScreensOverBar({ bar }: Pick<TabsProps, 'bar'>): ReactElement {
  const { state, navigation } = Navigator.useContext();
  return (
    <>
      <div className="relative flex-1">
        <Screens />
      </div>
      {bar(state.routes[state.index]!.name, navigation.navigate)}
    </>
  );
}

function Screens({ wrap }: Pick<StackProps, 'wrap'>): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => {
        const { navigation, render } = descriptors[key]!;
        return (
          <Screen key={key} shown={index === state.index}>
            {wrap ? wrap({ navigation, children: render() }) : render()}
          </Screen>
        );
      })}
    </NavigationContent>
  );
}

/** Built when it is first shown, and kept from then on. */
function Screen({ shown, children }: { shown: boolean; children: ReactElement }): ReactElement {
  const [built, setBuilt] = useState(shown);
  if (shown && !built) setBuilt(true);
  return (
    <div className="box kept absolute inset-0 [contain:strict]" aria-hidden={!shown}>
      {built && children}
    </div>
  );
}
