import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme';
import { ADD_BUTTON_ROOM, AddButton, Box, type Action } from '../ui';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboardAware';
import { TopBar } from './TopBar';

type Props = {
  title: string;
  children: ReactNode;
  /** One of the four tabs: the menu in place of Back, and the tab bar below. */
  tab?: boolean;
  onBack?: () => void;
  /** Off for a body that scrolls by itself, which then gets no padding either. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The main buttons, fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The round "+" button. */
  add?: Action;
  onRefresh?: () => void;
  refreshing?: boolean;
};

const COLUMN = 'w-full max-w-column self-center';

export function Page({
  title,
  children,
  tab = false,
  onBack,
  scroll = true,
  scrollRef,
  footer,
  add,
  onRefresh,
  refreshing = false,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tab ? 0 : insets.bottom;

  return (
    // public/index.html finds a page by its class.
    <Box className="page flex-1 bg-page" style={{ paddingBottom: footer ? 0 : homeBar }}>
      <TopBar title={title} tab={tab} onBack={onBack} />
      <Box className="relative flex-1">
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + sizes.gutter}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
            }
          >
            <Box
              className={`${COLUMN} gap-4 px-gutter pt-4`}
              style={{ paddingBottom: add ? ADD_BUTTON_ROOM : sizes.gutter }}
            >
              {children}
            </Box>
          </KeyboardAwareScrollView>
        ) : (
          <Box className={`${COLUMN} flex-1`}>{children}</Box>
        )}
        {add && (
          <View
            pointerEvents="box-none"
            className={`${COLUMN} absolute bottom-0 items-end p-gutter`}
          >
            <AddButton {...add} />
          </View>
        )}
      </Box>
      {footer ? (
        <KeyboardStickyView offset={{ opened: homeBar }}>
          <Box className="border-t border-line bg-surface" style={{ paddingBottom: homeBar }}>
            <View
              className={`${COLUMN} gap-2 px-gutter py-3`}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </Box>
        </KeyboardStickyView>
      ) : null}
    </Box>
  );
}
