import type { CompiledQuery, DialectAdapter, RawBuilder } from 'kysely';
import type { Db } from './tables';

type Values = Record<string, unknown>;

class Slot {
  constructor(readonly name: string) {}
}

export type Template<Row, Given> = (db: Db, values: Given) => Promise<Row[]>;

/**
 * A statement that is put together once and then only filled in, for those that every call runs:
 * putting one together costs more than SQLite takes to run it. `build` gets a stand-in under the
 * name of each value, so every run must give the same names.
 */
export function template<Row, Given extends Values = Values>(
  build: (slots: Record<keyof Given, unknown>) => RawBuilder<unknown>,
): Template<Row, Given> {
  const byDatabase = new WeakMap<DialectAdapter, CompiledQuery>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let compiled = byDatabase.get(adapter);
    if (!compiled) {
      const slots = Object.fromEntries(Object.keys(values).map((name) => [name, new Slot(name)]));
      compiled = build(slots as Record<keyof Given, Slot>).compile(db);
      byDatabase.set(adapter, compiled);
    }
    const parameters = compiled.parameters.map((it) => (it instanceof Slot ? values[it.name] : it));
    return (await db.executeQuery({ ...compiled, parameters })).rows as Row[];
  };
}

const KEPT_SHAPES = 500;

/** A template for each table, with each set of columns that it is given. */
export function templatesByShape<Row, Table extends string>(
  build: (table: Table, slots: Values) => RawBuilder<unknown>,
): (db: Db, table: Table, values: Values) => Promise<Row[]> {
  const templates = new Map<string, Template<Row, Values>>();
  return (db, table, values) => {
    const shape = `${table} ${Object.keys(values).join()}`;
    let run = templates.get(shape);
    if (!run) {
      if (templates.size >= KEPT_SHAPES) templates.clear();
      run = template((slots) => build(table, slots));
      templates.set(shape, run);
    }
    return run(db, values);
  };
}
