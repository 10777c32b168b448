import {
  accountKey,
  answerLater,
  callFor,
  COLLECTION_PATHS,
  commands,
  forbidden,
  readWhere,
  Refusal,
  runCall,
  type Call,
  type CallEffect,
  type Change,
  type Context,
  type ImportResult,
  type Member,
  type Reading,
} from '@crm/domain';
import type { MemberCaller } from '../auth/caller';
import { commandContext } from '../records/calls';
import { insertAll, openLedger, saveChanges, type Ledger } from '../records/ledger';
import { answerRead, type Answer } from '../records/queries';
import type { Services } from '../services';
import {
  contactInput,
  customerInput,
  nameKey,
  readCustomerFile,
  type AccountRows,
} from './customer-rows';
import { readAhead } from './read-ahead';
import { importResult, type ImportCounts } from './rejections';
import { Turn } from './turns';

const MOST_READ_AHEAD = 200;

/** Leaves the id to the server, which spares asking whether it is free. */
function creation(collection: 'customers' | 'contacts', body: Call['body']): Call {
  return { method: 'POST', path: COLLECTION_PATHS[collection], body };
}

function* addOrEditCustomer(
  { accountNo, cells }: AccountRows,
  members: readonly Member[],
  context: Context,
): ReturnType<typeof runCall> {
  const input = customerInput(cells, members);
  const [known] = yield* readWhere('customers', { accountKey: accountKey(accountNo) });
  const call = known
    ? callFor(commands.editCustomer, known.id, input)
    : creation('customers', { ...input, accountNo });
  return yield* runCall(call, context);
}

/** A contact is known by its name within the customer. */
function* addOrEditContacts(
  { contacts }: AccountRows,
  { id: customerId, status }: CallEffect,
  context: Context,
): Reading<Change[]> {
  const changes: Change[] = [];
  const stored =
    contacts.size > 0 && status !== 201 ? yield* readWhere('contacts', { customerId }) : [];
  for (const [name, cells] of contacts) {
    const known = stored.find((contact) => nameKey(contact.name) === name);
    const call = known
      ? callFor(commands.editContact, known.id, contactInput(cells))
      : creation('contacts', { ...contactInput(cells), customerId });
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

/** All that the account's rows change or, if a command refuses any of it, that refusal thrown. */
async function judgeAccount(
  account: AccountRows,
  members: readonly Member[],
  context: Context,
  answer: Answer,
): Promise<{ outcome: keyof ImportCounts; changes: Change[] }> {
  const customer = await answerLater(addOrEditCustomer(account, members, context), answer);
  // The contact commands must see the customer, which is not stored yet.
  const withCustomer: Answer = async (read) =>
    read.where.id === customer.id && customer.record ? [customer.record] : answer(read);
  const contacts = await answerLater(addOrEditContacts(account, customer, context), withCustomer);

  const changes = [...customer.changes, ...contacts];
  if (customer.status === 201) return { outcome: 'added', changes };
  return { outcome: changes.length > 0 ? 'updated' : 'unchanged', changes };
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
  let doneLastTurn = 1;

  async function importForOneTurn(ledger: Ledger): Promise<void> {
    const context = commandContext(services, caller, ledger.actor);
    const next = waiting.slice(-Math.min(MOST_READ_AHEAD, 2 * doneLastTurn)).reverse();
    const answer = await readAhead(ledger, next);
    // The turn starts over, or a slow database would leave time for one account in each.
    turn.restart();
    const additions: Change[] = [];
    doneLastTurn = 0;
    for (const account of next) {
      waiting.pop();
      doneLastTurn++;
      try {
        const { outcome, changes } = await judgeAccount(account, members, context, answer);
        if (outcome === 'added') additions.push(...changes);
        else await saveChanges(ledger, changes);
        counts[outcome]++;
        counts.repeated += account.lines.length - 1;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const reason = `${reasonOf(error)}.`;
        for (const line of account.lines) rejectedRows.push({ line, reason });
      }
      if (turn.isOver) break;
    }
    for (const collection of new Set(additions.map((change) => change.collection))) {
      const added = additions.filter((change) => change.collection === collection);
      await insertAll(
        ledger,
        collection,
        added.map(({ after }) => after!),
      );
    }
  }

  while (waiting.length > 0) {
    await turn.next();
    await services.db.transaction().execute(async (trx) => {
      const ledger = await openLedger(trx, caller);
      if (ledger.actor.role !== 'manager') throw forbidden('Only a manager can import customers');
      await importForOneTurn(ledger);
    });
  }
  return importResult(counts, rejectedRows);
}
