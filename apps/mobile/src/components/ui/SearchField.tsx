import {
  startTransition,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { colors } from '@/theme';
import { Box } from './elements/elements';
import { HeldText } from './HeldText';
import { HeldTextInput } from './HeldTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A `SearchField`'s text, and the query that follows it. A letter never waits for its results. */
export function useSearchText(): [text: HeldText, query: string] {
  const [text] = useState(() => new HeldText(''));
  const [query, setQuery] = useState('');
  useLayoutEffect(() => text.subscribe(() => startTransition(() => setQuery(text.get()))), [text]);
  return [text, query];
}

type Props = { label: string; text: HeldText; placeholder?: string };

export function SearchField({ label, text, placeholder }: Props): ReactElement {
  const empty = useSyncExternalStore(text.subscribe, () => text.get() === '');
  return (
    <Box className="relative justify-center">
      <HeldTextInput
        role="searchbox"
        aria-label={label}
        held={text}
        onChangeText={(typed) => text.set(typed)}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`min-h-control rounded-control border border-line bg-surface pl-10 font-regular text-[16px] text-ink web:outline-brand ${empty ? 'pr-3' : 'pr-touch'}`}
      />
      <Box className="pointer-events-none absolute left-3">
        <Icon name="search-outline" />
      </Box>
      {!empty && (
        <Box className="absolute right-0">
          <IconButton icon="close" label="Clear search" onPress={() => text.set('')} />
        </Box>
      )}
    </Box>
  );
}
