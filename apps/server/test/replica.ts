import type { SyncPage } from '@crm/domain';
import type { Client } from './harness';

/** The least that a client of GET /sync does: it keeps what the pages say. */
export function replicaOf(client: Client, limit = 1000) {
  let held: Record<string, Record<string, any>> = {};
  let cursor = '';

  async function pullPage(): Promise<SyncPage> {
    const page: SyncPage = await client.get(`/sync?limit=${limit}&cursor=${cursor}`);
    cursor = page.cursor;
    if (page.reset) held = {};
    for (const [collection, ids] of Object.entries(page.removed)) {
      for (const id of ids) delete held[collection]?.[id];
    }
    for (const [collection, records] of Object.entries(page.records)) {
      for (const record of records) (held[collection] ??= {})[record.id] = record;
    }
    return page;
  }

  return {
    pullPage,
    async pull() {
      const pages = [await pullPage()];
      while (pages.at(-1)!.more) pages.push(await pullPage());
      return pages;
    },
    ids: (collection: string) => Object.keys(held[collection] ?? {}).sort(),
    record: (collection: string, id: string) => held[collection]?.[id],
  };
}

export type Replica = ReturnType<typeof replicaOf>;

export async function downloaded(client: Client, limit?: number): Promise<Replica> {
  const replica = replicaOf(client, limit);
  await replica.pull();
  return replica;
}
