import { randomUUID } from 'node:crypto';
import {
  accountKey,
  answerLater,
  callFor,
  commands,
  forbidden,
  readWhere,
  Refusal,
  runCall,
  type Change,
  type Context,
  type ImportResult,
  type Member,
  type Read,
  type Reading,
  type StoredRecord,
} from '@crm/domain';
import type { MemberCaller } from '../auth/caller';
import { commandContext } from '../records/calls';
import { openLedger, saveChanges, type Ledger } from '../records/ledger';
import { answerRead } from '../records/queries';
import type { Services } from '../services';
import {
  contactInput,
  customerInput,
  nameKey,
  readCustomerFile,
  type AccountRows,
} from './customer-rows';
import { importResult, type ImportCounts } from './rejections';
import { Turn } from './turns';

type Answer = (read: Read) => Promise<StoredRecord[]>;

function* addOrEditCustomer(
  { accountNo, cells }: AccountRows,
  members: readonly Member[],
  context: Context,
): ReturnType<typeof runCall> {
  const input = customerInput(cells, members);
  const [known] = yield* readWhere('customers', { accountKey: accountKey(accountNo) });
  const call = known
    ? callFor(commands.editCustomer, known.id, input)
    : callFor(commands.createCustomer, randomUUID(), { ...input, accountNo });
  return yield* runCall(call, context);
}

/** A contact is known by its name within the customer. */
function* addOrEditContacts(
  { contacts }: AccountRows,
  customerId: string,
  context: Context,
): Reading<Change[]> {
  const changes: Change[] = [];
  const stored = contacts.size > 0 ? yield* readWhere('contacts', { customerId }) : [];
  for (const [name, cells] of contacts) {
    const known = stored.find((contact) => nameKey(contact.name) === name);
    const call = known
      ? callFor(commands.editContact, known.id, contactInput(cells))
      : callFor(commands.addContact, randomUUID(), { ...contactInput(cells), customerId });
    try {
      changes.push(...(yield* runCall(call, context)).changes);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal(error.status, { code: 'invalid', message: `Contact: ${reasonOf(error)}` });
    }
  }
  return changes;
}

function reasonOf({ body }: Refusal): string {
  return Object.values(body.fields ?? { body: body.message }).join('. ');
}

/** Stores all that the account's rows say or, if a command refuses any of it, nothing. */
async function importAccount(
  ledger: Ledger,
  account: AccountRows,
  members: readonly Member[],
  context: Context,
): Promise<keyof ImportCounts> {
  const fromDatabase: Answer = (read) => answerRead(ledger.trx, ledger.dealershipId, read);
  const customer = await answerLater(addOrEditCustomer(account, members, context), fromDatabase);
  // The contact commands must see the customer, which is not stored yet.
  const withCustomer: Answer = async (read) =>
    read.where.id === customer.id && customer.record ? [customer.record] : fromDatabase(read);
  const contacts = await answerLater(
    addOrEditContacts(account, customer.id, context),
    withCustomer,
  );

  const changes = [...customer.changes, ...contacts];
  await saveChanges(ledger, changes);
  if (customer.status === 201) return 'added';
  return changes.length > 0 ? 'updated' : 'unchanged';
}

/**
 * Commits in many short transactions, so that check-ins get their turn. An import that is cut short
 * leaves whole accounts behind, and the same file finishes it.
 */
export async function importCustomers(
  services: Services,
  caller: MemberCaller,
  bytes: Buffer,
): Promise<ImportResult> {
  const { accounts, rejectedRows } = await readCustomerFile(bytes);
  const everyone = { collection: 'members', where: {} } as const;
  const members = (await answerRead(services.db, caller.dealership.id, everyone)) as Member[];
  const counts: ImportCounts = { added: 0, updated: 0, unchanged: 0, repeated: 0 };
  const waiting = accounts.reverse();
  const turn = new Turn();

  async function importNext(ledger: Ledger, account: AccountRows): Promise<void> {
    try {
      const context = commandContext(services, caller, ledger.actor);
      counts[await importAccount(ledger, account, members, context)]++;
      counts.repeated += account.lines.length - 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      for (const line of account.lines) rejectedRows.push({ line, reason: `${reasonOf(error)}.` });
    }
  }

  while (waiting.length > 0) {
    await turn.next();
    await services.db.transaction().execute(async (trx) => {
      const ledger = await openLedger(trx, caller);
      if (ledger.actor.role !== 'manager') throw forbidden('Only a manager can import customers');
      for (let account = waiting.pop(); account; account = waiting.pop()) {
        await importNext(ledger, account);
        if (turn.isOver) break;
      }
    });
  }
  return importResult(counts, rejectedRows);
}
