import {
  createContext,
  Fragment,
  startTransition,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Box } from './elements/elements';
import type { HeldText } from './HeldText';
import { LongList, type LongListProps } from './LongList';

type Props<Item> = Pick<
  LongListProps<Item>,
  'items' | 'keyOf' | 'renderItem' | 'header' | 'empty' | 'onRefresh' | 'refreshing'
> & {
  /** The text of the search field in its header. */
  search: HeldText;
  /** About how many rows show before it is scrolled. */
  rowsInView: number;
};

const PAUSE_MS = 600;

// A keystroke reaches into the list through contexts, so that the list itself is not drawn again.
const Top = createContext<ReactNode>(null);
const Typing = createContext(false);

const TopOfList = (): ReactNode => use(Top);

/** Out of date, and so blank, during typing. */
function LaterRow({ children }: { children: ReactNode }): ReactElement {
  const typing = use(Typing);
  return (
    <Box
      aria-hidden={typing}
      className={typing ? 'pointer-events-none opacity-0 web:invisible' : ''}
    >
      {children}
    </Box>
  );
}

/**
 * A `LongList` whose results come in the same frame as the letter typed. Its first screenful is
 * drawn as part of the header; the rest follows when typing pauses or the list is scrolled.
 */
export function SearchedList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  onRefresh,
  refreshing,
  search,
  rowsInView,
}: Props<Item>): ReactElement {
  const [typing, setTyping] = useState(false);
  const [settled, setSettled] = useState(items);
  if (!typing && settled !== items) setSettled(items);
  useEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = search.subscribe(() => {
      setTyping(true);
      clearTimeout(pause);
      pause = setTimeout(() => startTransition(() => setTyping(false)), PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(pause);
    };
  }, [search]);

  const top = (
    <>
      {header}
      {items.slice(0, rowsInView).map((item, place) => (
        // By place: giving a row new text is quicker than building another.
        <Fragment key={place}>{renderItem(item)}</Fragment>
      ))}
      {items.length === 0 && empty}
    </>
  );
  return (
    <Top value={top}>
      <Typing value={typing}>
        <LongList
          header={<TopOfList />}
          items={settled.slice(rowsInView)}
          keyOf={keyOf}
          renderItem={(item) => <LaterRow>{renderItem(item)}</LaterRow>}
          onRefresh={onRefresh}
          refreshing={refreshing}
          onScroll={() => setTyping(false)}
        />
      </Typing>
    </Top>
  );
}
