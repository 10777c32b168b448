import { useContext, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Box, IconButton } from '../ui';
import { goBack } from './goBack';
import { HeaderSlots } from './HeaderSlots';

type Props = { title: string; tab: boolean; onBack?: () => void };

export function TopBar({ title, tab, onBack = goBack }: Props): ReactElement {
  const { right, openMenu } = useContext(HeaderSlots);
  const insets = useSafeAreaInsets();
  return (
    <Box className="bg-brand" style={{ paddingTop: insets.top }}>
      <Box className="min-h-header w-full max-w-column flex-row items-center self-center px-2">
        <Box className="w-16">
          {!tab && (
            <IconButton
              repeats
              icon="chevron-back"
              label="Back"
              tone="white"
              onPress={() => onBack()}
            />
          )}
          {tab && openMenu && (
            <IconButton icon="menu-outline" label="Menu" tone="white" onPress={() => openMenu()} />
          )}
        </Box>
        <AppText
          role="heading"
          variant="heading"
          tone="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-center"
        >
          {title}
        </AppText>
        <Box className="min-w-16 items-end">{right}</Box>
      </Box>
    </Box>
  );
}
