import { accountKey, type Read, type StoredRecord } from '@crm/domain';
import type { Ledger } from '../records/ledger';
import { answerOnce, answerRead, recordsAmong, type Answer } from '../records/queries';
import type { AccountRows } from './customer-rows';

const question = (collection: Read['collection'], where: Read['where']): string =>
  collection + JSON.stringify(where);

/**
 * Fetches these accounts' customers and contacts in two queries, and answers from them what it can.
 * An answer is as of now, so each account must be done with its reads before it is stored.
 */
export async function readAhead(
  { trx, dealershipId }: Ledger,
  accounts: readonly AccountRows[],
): Promise<Answer> {
  const keys = accounts.map(({ accountNo }) => accountKey(accountNo));
  const customers = await recordsAmong(trx, dealershipId, 'customers', 'accountKey', keys);
  const ids = customers.map(({ id }) => id);
  const contacts = await recordsAmong(trx, dealershipId, 'contacts', 'customerId', ids);

  const known = new Map<string, StoredRecord[]>();
  for (const key of keys) known.set(question('customers', { accountKey: key }), []);
  for (const customer of customers) {
    known.set(question('customers', { accountKey: customer.accountKey }), [customer]);
    known.set(question('customers', { id: customer.id }), [customer]);
    known.set(question('contacts', { customerId: customer.id }), []);
  }
  for (const contact of contacts) {
    known.get(question('contacts', { customerId: contact.customerId }))?.push(contact);
    known.set(question('contacts', { id: contact.id }), [contact]);
  }

  // An import changes no member, so what is read of them stays true.
  const ofMembers = answerOnce(trx, dealershipId);
  return async (read: Read) => {
    const { collection, where, limit } = read;
    if (collection === 'members') return ofMembers(read);
    const found = known.get(question(collection, where));
    return found?.slice(0, limit) ?? answerRead(trx, dealershipId, read);
  };
}
