import BetterSqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type DialectAdapter,
  type Driver,
  type SqliteDatabase,
  type SqliteDialectConfig,
  type SqliteStatement,
} from 'kysely';
import { rowMaker } from './rows';

const CACHED_STATEMENTS = 500;

/** Takes the write lock at once: a transaction that upgrades later fails instead of waiting. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll a migration back, though Kysely assumes that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class ImmediateDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): Driver {
    return new ImmediateDriver(this.config);
  }

  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }
}

function withQuickRows(statement: BetterSqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const toRow = rowMaker(statement.columns());
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all: (parameters) => (statement.raw(true).all(parameters) as unknown[][]).map(toRow),
  };
}

/** Kysely prepares a statement for every query, which costs more than running most of ours. */
function withStatementCache(database: BetterSqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= CACHED_STATEMENTS) statements.clear();
        statement = withQuickRows(database.prepare(sql));
        statements.set(sql, statement);
      }
      return statement;
    },
    close() {
      database.close();
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const database = new BetterSqlite(file);
  database.pragma('journal_mode = WAL');
  // WAL's default does not flush each commit, and a phone forgets a write once it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new ImmediateDialect({ database: withStatementCache(database) });
}
