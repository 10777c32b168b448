import { memo, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '../ui';
import { goBack } from './goBack';
import { HeaderSlots } from './HeaderSlots';

type Props = { title: string; tab: boolean; onBack?: () => void };

export const TopBar = memo(function TopBar({ title, tab, onBack = goBack }: Props): ReactElement {
  const { right, openMenu } = useContext(HeaderSlots);
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-brand" style={{ paddingTop: insets.top }}>
      <View className="min-h-header w-full max-w-column flex-row items-center self-center px-2">
        <View className="w-16">
          {!tab && (
            <IconButton icon="chevron-back" label="Back" tone="white" onPress={() => onBack()} />
          )}
          {tab && openMenu && (
            <IconButton icon="menu-outline" label="Menu" tone="white" onPress={() => openMenu()} />
          )}
        </View>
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
        <View className="min-w-16 items-end">{right}</View>
      </View>
    </View>
  );
});
