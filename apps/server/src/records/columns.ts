import {
  COLLECTIONS,
  fromCents,
  toCents,
  type Collection,
  type Records,
  type StoredRecord,
} from '@crm/domain';
import { sql, type RawBuilder } from 'kysely';

/**
 * How a field is held: as it is, as 0 or 1, as JSON, as integer cents in a column `<field>Cents`,
 * or not at all, being read from another table by the SQL given.
 */
type Storage = 'plain' | 'flag' | 'json' | 'money' | { joined: string };

const identity = { id: 'plain', dealershipId: 'plain', version: 'plain' } as const;

function customerNameOf(table: Collection): Storage {
  const link = `c."dealershipId" = ${table}."dealershipId" and c.id = ${table}."customerId"`;
  return { joined: `select c.name from customers c where ${link}` };
}

function plain<Field extends string>(...fields: Field[]): Record<Field, Storage> {
  return Object.fromEntries(fields.map((field) => [field, 'plain'])) as Record<Field, Storage>;
}

/** Typed so that a field added to a record does not compile until it is listed here. */
const FIELDS: { [C in Collection]: Record<keyof Records[C], Storage> } = {
  members: {
    ...identity,
    ...plain('authSubject', 'displayName', 'role', 'lastSyncAt'),
    active: 'flag',
    monthlyTarget: 'money',
    email: { joined: 'select u.email from users u where u.id = members."authSubject"' },
  },
  customers: {
    ...identity,
    ...plain('name', 'type', 'accountNo', 'accountKey', 'address', 'phone', 'assignedRepId'),
    ...plain('lat', 'lng', 'pinMovedBy', 'pinMovedAt', 'lastVisitAt'),
    archived: 'flag',
  },
  contacts: { ...identity, ...plain('customerId', 'name', 'role', 'phone', 'email') },
  visits: {
    ...identity,
    ...plain('customerId', 'repId', 'scheduledAt', 'durationMin', 'purpose', 'status'),
    ...plain('checkInAt', 'checkInReceivedAt', 'checkInLat', 'checkInLng', 'checkInAccuracyM'),
    ...plain('checkInDistanceM', 'checkInNoFixReason', 'checkOutAt', 'checkOutReceivedAt'),
    ...plain('outcome', 'closedBy', 'notes', 'notesEditedAt', 'workedAfter'),
    customerName: customerNameOf('visits'),
    checkInMocked: 'flag',
    clockAhead: 'flag',
    releasedAtVersion: 'json',
    deleted: 'flag',
  },
  issues: {
    ...identity,
    ...plain('customerId', 'visitId', 'category', 'priority', 'status', 'description'),
    ...plain('assigneeId', 'createdBy', 'createdAt', 'resolvedAt'),
    customerName: customerNameOf('issues'),
    photoIds: 'json',
  },
  issueComments: { ...identity, ...plain('issueId', 'authorId', 'text', 'createdAt') },
  tasks: {
    ...identity,
    ...plain('title', 'customerId', 'visitId', 'assigneeId', 'createdBy', 'dueDate'),
    ...plain('priority', 'status', 'doneAt'),
    customerName: customerNameOf('tasks'),
  },
  sales: { ...identity, ...plain('customerId', 'month', 'importedAt'), amount: 'money' },
  campaigns: {
    ...identity,
    ...plain('title', 'body', 'imageId', 'startDate', 'endDate', 'target', 'createdBy'),
  },
  campaignSends: {
    ...identity,
    ...plain('campaignId', 'customerId', 'contactId', 'repId', 'sentAt'),
  },
  alerts: {
    ...identity,
    ...plain('memberId', 'about', 'recordId', 'summary', 'assignedBy', 'createdAt'),
    announced: 'flag',
  },
};

interface Codec {
  store(value: never): unknown;
  load(value: never): unknown;
}

const CODECS: Record<'flag' | 'json' | 'money', Codec> = {
  flag: { store: Number, load: Boolean },
  json: { store: JSON.stringify, load: JSON.parse },
  money: {
    store: (amount: number | null) => amount && toCents(amount),
    load: (cents: number | null) => cents && fromCents(cents),
  },
};

interface Column {
  field: string;
  name: string;
  codec?: Codec;
}

interface Layout {
  columns: Column[];
  coded: Required<Column>[];
  selection: RawBuilder<unknown>;
}

function layOut(collection: Collection): Layout {
  const columns: Column[] = [];
  const selected = Object.entries<Storage>(FIELDS[collection]).map(([field, storage]) => {
    if (typeof storage === 'object') return `(${storage.joined}) as "${field}"`;
    const name = storage === 'money' ? `${field}Cents` : field;
    columns.push({ field, name, codec: storage === 'plain' ? undefined : CODECS[storage] });
    return `"${name}" as "${field}"`;
  });
  const coded = columns.filter((column): column is Required<Column> => !!column.codec);
  return { columns, coded, selection: sql.raw(selected.join(', ')) };
}

const LAYOUTS = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, layOut(collection)]),
) as Record<Collection, Layout>;

/** The select list whose rows `toRecord` takes. */
export function selectionOf(collection: Collection): RawBuilder<unknown> {
  return LAYOUTS[collection].selection;
}

/** Turns a selected row into its record, in place. */
export function toRecord<C extends Collection>(collection: C, row: object): Records[C] {
  const fields = row as Record<string, unknown>;
  for (const { field, codec } of LAYOUTS[collection].coded) {
    fields[field] = codec.load(fields[field] as never);
  }
  return row as Records[C];
}

/** The columns for the fields that are given, leaving out those that are the same in `before`. */
export function toColumns(
  collection: Collection,
  given: object,
  before?: StoredRecord | null,
): Record<string, unknown> {
  const columns: Record<string, unknown> = {};
  for (const { field, name, codec } of LAYOUTS[collection].columns) {
    const value = fieldOf(given, field);
    if (value === undefined || (before && value === fieldOf(before, field))) continue;
    columns[name] = codec ? codec.store(value as never) : value;
  }
  return columns;
}

/** For fields that a table of rules names. */
export function fieldOf(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}
