import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme';
import { ADD_BUTTON_ROOM, AddButton, Box, type Action } from '../ui';
import { AboveKeyboard, PageScroller, type ScrollerProps } from './pageParts';
import { TopBar } from './TopBar';

type Props = Omit<ScrollerProps, 'roomBelowField'> & {
  title: string;
  /** One of the four tabs: the menu in place of Back, and the tab bar below. */
  tab?: boolean;
  onBack?: () => void;
  /** Off for a body that scrolls by itself, which then gets no padding either. */
  scroll?: boolean;
  /** The main buttons, fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The round "+" button. */
  add?: Action;
};

const COLUMN = 'w-full max-w-column self-center';

export function Page({
  title,
  children,
  tab = false,
  onBack,
  scroll = true,
  footer,
  add,
  ...scroller
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tab ? 0 : insets.bottom;

  return (
    <Box className="flex-1 bg-page" style={{ paddingBottom: footer ? 0 : homeBar }}>
      <TopBar title={title} tab={tab} onBack={onBack} />
      <Box className="relative flex-1">
        {scroll ? (
          <PageScroller {...scroller} roomBelowField={(footer ? footerHeight : 0) + sizes.gutter}>
            <Box
              className={`${COLUMN} gap-4 px-gutter pt-4`}
              style={{ paddingBottom: add ? ADD_BUTTON_ROOM : sizes.gutter }}
            >
              {children}
            </Box>
          </PageScroller>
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
        <AboveKeyboard overlap={homeBar} onHeight={setFooterHeight}>
          <Box className="border-t border-line bg-surface" style={{ paddingBottom: homeBar }}>
            <Box className={`${COLUMN} gap-2 px-gutter py-3`}>{footer}</Box>
          </Box>
        </AboveKeyboard>
      ) : null}
    </Box>
  );
}
