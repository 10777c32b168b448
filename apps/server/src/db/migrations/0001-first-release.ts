import {
  sql,
  type ColumnDataType,
  type CreateTableBuilder,
  type Kysely,
  type SqlBool,
} from 'kysely';

type Schema = Kysely<unknown>['schema'];
type Table = CreateTableBuilder<string, string>;
/** A type that ends in `?` may be null. Instants, days and JSON are text; booleans are 0 or 1. */
type Columns = Record<string, `${keyof typeof TYPES}${'' | '?'}`>;

const TYPES = {
  text: 'text',
  integer: 'integer',
  bigint: 'bigint',
  real: 'double precision',
  // SQLite stores bytes unchanged under any type name.
  bytes: 'bytea',
} satisfies Record<string, ColumnDataType>;

function table(schema: Schema, name: string, key: string[], columns: Columns): Table {
  let built: Table = schema.createTable(name);
  for (const [column, declared] of Object.entries(columns)) {
    const type = TYPES[declared.replace('?', '') as keyof typeof TYPES];
    built = built.addColumn(column, type, (it) => (declared.endsWith('?') ? it : it.notNull()));
  }
  return built.addPrimaryKeyConstraint(`${name}_key`, key);
}

function ownedBy(built: Table, column: string, parent: string): Table {
  return built.addForeignKeyConstraint(`${column}_link`, [column], parent, ['id']);
}

/** Each link includes the dealership, so no row can point into another dealership. */
function linked(built: Table, links: Record<string, string>): Table {
  return Object.entries(links).reduce(
    (next, [column, parent]) =>
      next.addForeignKeyConstraint(
        `${column}_link`,
        ['dealershipId', column],
        parent,
        ['dealershipId', 'id'],
        (link) => link.deferrable().initiallyDeferred(),
      ),
    ownedBy(built, 'dealershipId', 'dealerships'),
  );
}

async function index(schema: Schema, on: string, columns: string[]): Promise<void> {
  await schema
    .createIndex(`${on}_by_${columns.join('_')}`)
    .on(on)
    .columns(['dealershipId', ...columns])
    .execute();
}

interface RecordTable {
  columns: Columns;
  links: Record<string, string>;
  /** Each starts with the dealership. */
  indexes: string[][];
}

const RECORD_TABLES: Record<string, RecordTable> = {
  members: {
    columns: {
      authSubject: 'text',
      displayName: 'text',
      role: 'text',
      active: 'integer',
      monthlyTargetCents: 'bigint?',
      lastSyncAt: 'text?',
    },
    links: {},
    indexes: [['seq']],
  },
  customers: {
    columns: {
      name: 'text',
      type: 'text',
      accountNo: 'text',
      accountKey: 'text',
      address: 'text',
      phone: 'text',
      lat: 'real?',
      lng: 'real?',
      pinMovedBy: 'text?',
      pinMovedAt: 'text?',
      assignedRepId: 'text?',
      archived: 'integer',
      lastVisitAt: 'text?',
    },
    links: { assignedRepId: 'members', pinMovedBy: 'members' },
    indexes: [
      ['seq', 'id'],
      ['name', 'id'],
      ['assignedRepId', 'seq', 'id'],
      ['assignedRepId', 'name', 'id'],
    ],
  },
  contacts: {
    columns: { customerId: 'text', name: 'text', role: 'text', phone: 'text?', email: 'text?' },
    links: { customerId: 'customers' },
    indexes: [
      ['seq', 'id'],
      ['customerId', 'seq'],
    ],
  },
  visits: {
    columns: {
      customerId: 'text',
      repId: 'text',
      scheduledAt: 'text',
      durationMin: 'integer',
      purpose: 'text',
      status: 'text',
      checkInAt: 'text?',
      checkInReceivedAt: 'text?',
      checkInLat: 'real?',
      checkInLng: 'real?',
      checkInAccuracyM: 'real?',
      checkInDistanceM: 'real?',
      checkInMocked: 'integer',
      checkInNoFixReason: 'text?',
      checkOutAt: 'text?',
      checkOutReceivedAt: 'text?',
      outcome: 'text?',
      closedBy: 'text?',
      notesEditedAt: 'text?',
      clockAhead: 'integer',
      workedAfter: 'text?',
      releasedAtVersion: 'text',
      deleted: 'integer',
      notes: 'text',
    },
    links: { customerId: 'customers', repId: 'members', closedBy: 'members' },
    indexes: [
      ['seq', 'id'],
      ['scheduledAt', 'id'],
      ['repId', 'seq', 'id'],
      ['repId', 'scheduledAt', 'id'],
      ['repId', 'status'],
      ['customerId', 'scheduledAt', 'id'],
    ],
  },
  issues: {
    columns: {
      customerId: 'text',
      visitId: 'text?',
      category: 'text',
      priority: 'text',
      status: 'text',
      description: 'text',
      photoIds: 'text',
      assigneeId: 'text',
      createdBy: 'text',
      createdAt: 'text',
      resolvedAt: 'text?',
    },
    links: {
      customerId: 'customers',
      visitId: 'visits',
      assigneeId: 'members',
      createdBy: 'members',
    },
    indexes: [
      ['seq', 'id'],
      ['assigneeId', 'seq'],
      ['status', 'assigneeId', 'createdAt'],
      ['customerId', 'seq'],
    ],
  },
  issueComments: {
    columns: { issueId: 'text', authorId: 'text', text: 'text', createdAt: 'text' },
    links: { issueId: 'issues', authorId: 'members' },
    indexes: [
      ['seq', 'id'],
      ['issueId', 'seq'],
    ],
  },
  tasks: {
    columns: {
      title: 'text',
      customerId: 'text?',
      visitId: 'text?',
      assigneeId: 'text',
      createdBy: 'text',
      dueDate: 'text',
      priority: 'text',
      status: 'text',
      doneAt: 'text?',
    },
    links: {
      customerId: 'customers',
      visitId: 'visits',
      assigneeId: 'members',
      createdBy: 'members',
    },
    indexes: [['seq', 'id'], ['assigneeId', 'seq', 'id'], ['customerId']],
  },
  sales: {
    columns: { customerId: 'text', month: 'text', amountCents: 'bigint', importedAt: 'text' },
    links: { customerId: 'customers' },
    indexes: [['importedAt']],
  },
  campaigns: {
    columns: {
      title: 'text',
      body: 'text',
      imageId: 'text?',
      startDate: 'text',
      endDate: 'text',
      target: 'text',
      createdBy: 'text',
    },
    links: { createdBy: 'members' },
    indexes: [['seq']],
  },
  campaignSends: {
    columns: {
      campaignId: 'text',
      customerId: 'text',
      contactId: 'text?',
      repId: 'text',
      sentAt: 'text',
    },
    links: {
      campaignId: 'campaigns',
      customerId: 'customers',
      contactId: 'contacts',
      repId: 'members',
    },
    indexes: [['seq', 'id'], ['repId', 'seq', 'id'], ['campaignId'], ['customerId'], ['contactId']],
  },
  alerts: {
    columns: {
      memberId: 'text',
      about: 'text',
      recordId: 'text',
      summary: 'text',
      assignedBy: 'text',
      createdAt: 'text',
      announced: 'integer',
    },
    links: { memberId: 'members', assignedBy: 'members' },
    indexes: [['memberId', 'seq', 'id'], ['recordId']],
  },
};

async function createAccountTables(schema: Schema): Promise<void> {
  await table(schema, 'secrets', ['name'], { name: 'text', value: 'text' }).execute();
  await table(schema, 'users', ['id'], {
    id: 'text',
    email: 'text',
    displayName: 'text',
    passwordHash: 'text',
    createdAt: 'text',
  })
    .addUniqueConstraint('users_email', ['email'])
    .execute();

  const ofUser = (name: string, key: string[], columns: Columns): Promise<void> =>
    ownedBy(table(schema, name, key, { userId: 'text', ...columns }), 'userId', 'users').execute();
  await ofUser('sessions', ['id'], {
    id: 'text',
    tokenHash: 'text',
    previousTokenHash: 'text?',
    expiresAt: 'text',
  });
  for (const column of ['userId', 'tokenHash', 'previousTokenHash']) {
    await schema.createIndex(`sessions_by_${column}`).on('sessions').column(column).execute();
  }
  await ofUser('passwordResets', ['userId'], { seed: 'text', expiresAt: 'text' });
  await ofUser('idempotencyKeys', ['userId', 'key'], {
    key: 'text',
    fingerprint: 'text',
    memo: 'text',
    createdAt: 'text',
  });
  await table(schema, 'dealerships', ['id'], {
    id: 'text',
    name: 'text',
    timeZone: 'text',
    currency: 'text',
    createdAt: 'text',
    version: 'integer',
    seq: 'bigint',
    epoch: 'text',
  }).execute();
}

async function createRecordTables(schema: Schema): Promise<void> {
  const shared: Columns = { dealershipId: 'text', id: 'text', version: 'integer', seq: 'bigint' };
  for (const [name, { columns, links, indexes }] of Object.entries(RECORD_TABLES)) {
    const built = linked(
      table(schema, name, ['dealershipId', 'id'], { ...shared, ...columns }),
      links,
    );
    await (name === 'members' ? ownedBy(built, 'authSubject', 'users') : built).execute();
    for (const indexed of indexes) await index(schema, name, indexed);
  }

  const unique = (name: string, on: string, columns: string[]) =>
    schema.createIndex(name).unique().on(on).columns(columns);
  await unique('members_authSubject', 'members', ['authSubject']).execute();
  await unique('customers_accountKey', 'customers', ['dealershipId', 'accountKey']).execute();
  // Month first, so that importing a month writes a few pages rather than one for each customer.
  await unique('sales_month', 'sales', ['dealershipId', 'month', 'customerId']).execute();
  await unique('visits_open_repId', 'visits', ['dealershipId', 'repId'])
    .where(sql<SqlBool>`status = 'in_progress'`)
    .execute();
  await schema
    .createIndex('visits_completed')
    .on('visits')
    .columns(['dealershipId', 'checkInAt', 'repId', 'outcome'])
    .where(sql<SqlBool>`status = 'completed' and deleted = 0`)
    .execute();
  await schema
    .createIndex('visits_with_notes')
    .on('visits')
    .expression(sql`"dealershipId", "customerId", coalesce("checkInAt", "scheduledAt"), id`)
    .where(sql<SqlBool>`notes <> '' and deleted = 0`)
    .execute();
}

async function createDealershipTables(schema: Schema): Promise<void> {
  const create = (name: string, key: string[], columns: Columns, links = {}): Promise<void> =>
    linked(table(schema, name, key, { dealershipId: 'text', ...columns }), links).execute();

  await create(
    'invites',
    ['code'],
    { code: 'text', role: 'text', expiresAt: 'text', usedBy: 'text?' },
    { usedBy: 'members' },
  );
  await index(schema, 'invites', ['expiresAt']);
  await create('removals', ['dealershipId', 'collection', 'recordId', 'audience'], {
    collection: 'text',
    recordId: 'text',
    audience: 'text',
    seq: 'bigint',
  });
  await index(schema, 'removals', ['audience', 'seq']);
  await create(
    'files',
    ['dealershipId', 'id'],
    { id: 'text', uploadedBy: 'text', contentType: 'text?', bytes: 'bytes?' },
    { uploadedBy: 'members' },
  );
  await create(
    'fileUses',
    ['dealershipId', 'fileId', 'collection', 'recordId'],
    { fileId: 'text', collection: 'text', recordId: 'text' },
    { fileId: 'files' },
  );
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await createAccountTables(schema);
  await createRecordTables(schema);
  await createDealershipTables(schema);
}
