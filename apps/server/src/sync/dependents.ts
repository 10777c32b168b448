import type { Change, Collection } from '@crm/domain';
import { fieldOf } from '../records/columns';
import { restamp, type Stamp } from './stamp';

interface Dependents {
  /** The field whose change they depend on. */
  on: string;
  collections: Collection[];
  /** Their field that names the record. */
  link: string;
}

/** Records that show another's field, or that enter a phone's window along with another. */
const DEPENDENTS: Partial<Record<Collection, Dependents>> = {
  customers: { on: 'name', collections: ['visits', 'issues', 'tasks'], link: 'customerId' },
  issues: { on: 'resolvedAt', collections: ['issueComments'], link: 'issueId' },
  campaigns: { on: 'endDate', collections: ['campaignSends'], link: 'campaignId' },
};

export async function stampDependents(stamp: Stamp, change: Change): Promise<void> {
  const { id, before, after } = change;
  const dependents = DEPENDENTS[change.collection];
  if (!dependents || !before || !after) return;
  if (fieldOf(before, dependents.on) === fieldOf(after, dependents.on)) return;
  for (const collection of dependents.collections) {
    await restamp(stamp, collection, dependents.link, id);
  }
}
