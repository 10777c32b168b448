import { startTransition, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/ui';

type Props = { onSearch: (query: string) => void };

/** Holds its own text, so that a letter shows without waiting for the rows to be redrawn. */
export function ShopSearchField({ onSearch }: Props): ReactElement {
  const [text, setText] = useState('');
  return (
    <SearchField
      label="Search customers"
      placeholder="Name, account, contact…"
      value={text}
      onChange={(typed) => {
        setText(typed);
        startTransition(() => onSearch(typed));
      }}
    />
  );
}
