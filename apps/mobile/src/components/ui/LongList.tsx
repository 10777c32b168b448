import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';
import { sizes } from '@/theme';
import { ADD_BUTTON_ROOM } from './AddButton';
import { Box } from './elements/elements';

export type LongListProps<Item> = {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls away with the rows: figures, search, filters. */
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** No gaps between the rows, for lines rather than cards. */
  dense?: boolean;
  /** Where rows differ in shape, each is reused only for its own kind. */
  kindOf?: (item: Item) => string;
  onScroll?: () => void;
  /** The row at the top when the list first shows. */
  startAt?: number;
  ref?: Ref<FlashListRef<Item>>;
};

/** As on a phone. A browser's default is twice this. */
const DRAW_DISTANCE = 250;
/** In a browser, pulling does nothing, and the control for it is a second scrolling box. */
const CAN_PULL = Platform.OS !== 'web';
const CONTENT = { paddingHorizontal: sizes.gutter, paddingBottom: ADD_BUTTON_ROOM };
// FlashList would otherwise hold on to the first row and hide rows that a filter puts above it.
const NO_ANCHOR = { disabled: true };

/** Draws only the rows in view. It goes in a `Page` or `Sheet` with `scroll={false}`. */
export function LongList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  footer,
  onRefresh,
  refreshing = false,
  dense = false,
  kindOf,
  onScroll,
  startAt,
  ref,
}: LongListProps<Item>): ReactElement {
  // Rows above the start are measured late, which would shift those in view.
  const [anchored] = useState(startAt !== undefined);
  return (
    <FlashList
      ref={ref}
      data={items}
      drawDistance={DRAW_DISTANCE}
      onScroll={onScroll}
      getItemType={kindOf}
      initialScrollIndex={startAt}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Box className={dense ? '' : 'pb-3'}>{renderItem(item)}</Box>}
      ListHeaderComponent={<Box className={header ? 'gap-3 pb-3 pt-4' : 'pt-3'}>{header}</Box>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onRefresh={CAN_PULL ? onRefresh : undefined}
      refreshing={refreshing}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={anchored ? undefined : NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
    />
  );
}
