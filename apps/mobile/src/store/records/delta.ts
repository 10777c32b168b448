import { SYNCED_COLLECTIONS, type Delta } from '@crm/domain';
import { rowOf, withChanged, type Row, type Tables } from './table';

type Versioned = Row & { version?: number };

/** Takes in what the server says. Of two copies of a record, the higher version wins. */
export function withDelta(before: Tables, { removed, records }: Delta): Tables {
  let tables = withChanged(before, 'recentNotes', [], removed.customers);
  for (const collection of SYNCED_COLLECTIONS) {
    tables = withChanged(tables, collection, [], removed[collection]);
    const held = tables[collection];
    const arrived: readonly Versioned[] = records[collection] ?? [];
    const current = arrived.filter(
      ({ id, version = 0 }) => version >= (rowOf<Versioned>(held, id)?.version ?? 0),
    );
    tables = withChanged(tables, collection, current);
  }
  return tables;
}
