import { accountKey, type Dealership, type Month, type RejectedRow } from '@crm/domain';
import type { Db } from '../db/tables';
import { readAccountNo } from './accounts';
import { amountReader } from './amounts';
import { SALES_LAYOUT } from './columns';
import { monthReader } from './months';
import { quoted, Unreadable } from './rejections';
import { readTable } from './table';
import { Turn } from './turns';

export interface Sale {
  customerId: string;
  month: Month;
  cents: number;
}

export interface SalesFile {
  /** One for each customer and month. */
  sales: Sale[];
  repeated: number;
  rejectedRows: RejectedRow[];
}

async function customerFinder(
  db: Db,
  dealershipId: string,
): Promise<(cell: string | undefined) => string | Unreadable> {
  const customers = await db
    .selectFrom('customers')
    .select(['accountKey', 'id'])
    .where('dealershipId', '=', dealershipId)
    .execute();
  const ids = new Map(customers.map((customer) => [customer.accountKey, customer.id]));
  const padded = [...ids.keys()].filter((key) => key.startsWith('0'));
  const byUnpadded = new Map(padded.map((key) => [key.replace(/^0+/, ''), key]));

  return (cell) => {
    const accountNo = readAccountNo(cell);
    if (accountNo instanceof Unreadable) return accountNo;
    const key = accountKey(accountNo);
    const id = ids.get(key);
    if (id) return id;
    const alike = byUnpadded.get(key);
    const hint = alike ? ` If it is ${alike}, format the column as text to keep its zeros.` : '';
    return new Unreadable(`Unknown account number ${quoted(accountNo)}.${hint}`);
  };
}

export async function readSalesFile(
  db: Db,
  { id, currency }: Dealership,
  bytes: Buffer,
): Promise<SalesFile> {
  const [{ rows, delimiter, rejectedRows }, findCustomer] = await Promise.all([
    readTable(bytes, SALES_LAYOUT),
    customerFinder(db, id),
  ]);
  const readMonth = monthReader(rows.map(({ cells }) => cells.month ?? ''));
  const amounts = rows.map(({ cells }) => cells.amount ?? '');
  const readAmount = amountReader({ cells: amounts, delimiter, currency });

  const sales = new Map<string, Sale>();
  let accepted = 0;
  const turn = new Turn();
  for (const { line, cells } of rows) {
    if (turn.isOver) await turn.next();
    const customerId = findCustomer(cells.account_no);
    const month = readMonth(cells.month ?? '');
    const cents = readAmount(cells.amount ?? '');
    if (typeof customerId === 'string' && typeof month === 'string' && typeof cents === 'number') {
      sales.set(customerId + month, { customerId, month, cents });
      accepted++;
    } else {
      const faults = [customerId, month, cents].filter((cell) => cell instanceof Unreadable);
      rejectedRows.push({ line, reason: faults.map(({ reason }) => reason).join(' ') });
    }
  }
  return { sales: [...sales.values()], repeated: accepted - sales.size, rejectedRows };
}
