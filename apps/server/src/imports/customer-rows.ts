import { accountKey, CUSTOMER_TYPES, invalid, type Member, type RejectedRow } from '@crm/domain';
import { readAccountNo } from './accounts';
import { CUSTOMER_LAYOUT, type ColumnOf } from './columns';
import { quoted, Unreadable } from './rejections';
import { readTable, type Cells } from './table';
import { Turn } from './turns';

type CustomerCells = Cells<ColumnOf<typeof CUSTOMER_LAYOUT>>;

/** All that a file says of one account. Where rows repeat it, a later filled cell stands. */
export interface AccountRows {
  accountNo: string;
  lines: number[];
  cells: CustomerCells;
  /** By `nameKey`. */
  contacts: Map<string, CustomerCells>;
}

export function nameKey(name = ''): string {
  return name.normalize('NFC').toLowerCase().replace(/ +/g, ' ');
}

export async function readCustomerFile(
  bytes: Buffer,
): Promise<{ accounts: AccountRows[]; rejectedRows: RejectedRow[] }> {
  const { rows, rejectedRows } = await readTable(bytes, CUSTOMER_LAYOUT);
  const accounts = new Map<string, AccountRows>();
  const turn = new Turn();
  for (const { line, cells } of rows) {
    if (turn.isOver) await turn.next();
    const accountNo = readAccountNo(cells.account_no);
    if (accountNo instanceof Unreadable) {
      rejectedRows.push({ line, reason: accountNo.reason });
      continue;
    }
    const key = accountKey(accountNo);
    const account: AccountRows = accounts.get(key) ?? {
      accountNo,
      lines: [],
      cells: {},
      contacts: new Map(),
    };
    accounts.set(key, account);
    account.lines.push(line);
    Object.assign(account.cells, cells);
    if (cells.contact_name ?? cells.contact_role ?? cells.contact_phone ?? cells.contact_email) {
      const name = nameKey(cells.contact_name);
      account.contacts.set(name, { ...account.contacts.get(name), ...cells });
    }
  }
  return { accounts: [...accounts.values()], rejectedRows };
}

/** "Collision" and "Mechanical repair" name a type. Other text is left for the command to refuse. */
function typeOf(cell: string | undefined): string | undefined {
  const word = cell?.toLowerCase().replace(/ (repair|repairer|repairs|shop)$/, '');
  return CUSTOMER_TYPES.find((type) => type === word) ?? cell;
}

/** Degrees have no thousands, so a comma is a decimal mark. Other text is left likewise. */
function degreesOf(cell: string | undefined): number | string | undefined {
  const text = cell?.replace(',', '.').replace(/[−–]/, '-').replace(/°$/, '');
  return text && /^[+-]?(\d*\.)?\d+$/.test(text) ? Number(text) : cell;
}

function repIdOf(email: string | undefined, members: readonly Member[]): string | undefined {
  if (email === undefined) return undefined;
  const rep = members.find((member) => member.email === email.toLowerCase());
  if (!rep) throw invalid('rep_email', `No team member has the e-mail address ${quoted(email)}`);
  return rep.id;
}

/** The input for a customer command. A blank cell is left out, so that it erases nothing. */
export function customerInput(cells: CustomerCells, members: readonly Member[]): object {
  const { name, address, phone } = cells;
  return {
    name,
    type: typeOf(cells.type),
    address,
    phone,
    lat: degreesOf(cells.lat),
    lng: degreesOf(cells.lng),
    assignedRepId: repIdOf(cells.rep_email, members),
  };
}

export function contactInput(cells: CustomerCells): object {
  const { contact_name: name, contact_role: role } = cells;
  return { name, role, phone: cells.contact_phone, email: cells.contact_email };
}
