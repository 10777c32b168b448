import { searchable } from '@crm/domain';
import { useMemo, type ReactElement } from 'react';
import { AppText } from './AppText';
import { Box, Tappable } from './elements/elements';
import { Icon } from './Icon';
import { LongList } from './LongList';
import { NothingYet } from './NothingYet';
import { SearchField, useSearchText } from './SearchField';
import { Sheet } from './Sheet';

export type Option = { value: string; label: string; detail?: string };

type Row = Omit<Option, 'value'> & { value: string | null };

type Props = {
  title: string;
  options: readonly Option[];
  value: string | null | undefined;
  /** Adds a first row with this label, which picks null. */
  noneLabel?: string;
  onPick: (value: string | null) => void;
  onClose: () => void;
};

const MOST_WITHOUT_SEARCH = 8;

/** Picks one of a few options, or of thousands. It is open for as long as it is rendered. */
export function OptionSheet({
  title,
  options,
  value,
  noneLabel,
  onPick,
  onClose,
}: Props): ReactElement {
  const [text, query] = useSearchText();
  const searchTexts = useMemo(
    () => options.map(({ label, detail = '' }) => searchable(`${label} ${detail}`)),
    [options],
  );

  const wanted = searchable(query.trim());
  const matches = options.filter((_, index) => searchTexts[index]?.includes(wanted));
  const rows: Row[] =
    noneLabel && !wanted ? [{ value: null, label: noneLabel }, ...matches] : matches;

  const renderRow = (row: Row): ReactElement => (
    <OptionRow
      row={row}
      checked={row.value === (value ?? null)}
      onPress={() => {
        onPick(row.value);
        onClose();
      }}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Box>
          {rows.map((row) => (
            <Box key={row.value ?? ''}>{renderRow(row)}</Box>
          ))}
        </Box>
        {rows.length === 0 && <NothingYet icon="list-outline" title="Nothing to choose from yet" />}
      </Sheet>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose} scroll={false}>
      <Box className="px-gutter">
        <SearchField label="Search" text={text} />
      </Box>
      <LongList
        dense
        items={rows}
        keyOf={(row) => row.value ?? ''}
        renderItem={renderRow}
        empty={<NothingYet icon="search-outline" title="No matches" hint="Try fewer letters." />}
      />
    </Sheet>
  );
}

type RowProps = { row: Row; checked: boolean; onPress: () => void };

function OptionRow({ row, checked, onPress }: RowProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-line py-2 active:opacity-60"
    >
      <Box className="flex-1">
        <AppText variant="strong" tone={checked ? 'brand' : 'ink'}>
          {row.label}
        </AppText>
        {row.detail ? (
          <AppText variant="detail" tone="muted">
            {row.detail}
          </AppText>
        ) : null}
      </Box>
      {checked && <Icon name="checkmark" tone="brand" />}
    </Tappable>
  );
}
