import type { Contact, Customer } from './records';
import { searchable } from './searchable';

/** Each customer, with all that a search looks through. */
export type CustomerIndex = readonly { customer: Customer; text: string }[];

const PHONE_LIKE = /^[\d\s().+/-]+$/;

const digitsOf = (text: string | null): string => text?.replace(/\D/g, '') ?? '';

// Phones type a curly apostrophe, spreadsheets hold a straight one, and people leave it out.
const fold = (text: string): string => searchable(text).replace(/['‘’]/g, '');

/** Records never change in place, so each is folded once however often the list is rebuilt. */
function oncePerRecord<T extends object>(textOf: (record: T) => string): (record: T) => string {
  const known = new WeakMap<T, string>();
  return (record) => {
    const text = known.get(record) ?? textOf(record);
    known.set(record, text);
    return text;
  };
}

const nameKey = oncePerRecord<Customer>(({ name }) => fold(name));
const customerText = oncePerRecord<Customer>(
  (customer) => `${nameKey(customer)} ${fold(customer.accountNo)} ${digitsOf(customer.phone)}`,
);
const contactText = oncePerRecord<Contact>(
  ({ name, email, phone }) => `${fold(`${name} ${email ?? ''}`)} ${digitsOf(phone)}`,
);

/** Alphabetical, whatever the case and accents. */
export function inNameOrder(customers: readonly Customer[]): Customer[] {
  return customers
    .map((customer) => ({ customer, key: `${nameKey(customer)}\0${customer.accountKey}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ customer }) => customer);
}

export function indexCustomers(
  customers: readonly Customer[],
  contacts: readonly Contact[],
): CustomerIndex {
  const texts = new Map(customers.map((customer) => [customer.id, [customerText(customer)]]));
  for (const contact of contacts) texts.get(contact.customerId)?.push(contactText(contact));
  return customers.map((customer) => ({ customer, text: texts.get(customer.id)!.join(' ') }));
}

/**
 * Those whose name, account number or contacts hold every word typed, in any order, or that have
 * the phone number typed, however either side punctuates it.
 */
export function searchCustomers(index: CustomerIndex, query: string): Customer[] {
  const words = fold(query).split(/\s+/);
  const digits = PHONE_LIKE.test(query) ? digitsOf(query) : '';
  const found: Customer[] = [];
  for (const { customer, text } of index) {
    let held = 0;
    while (held < words.length && text.includes(words[held]!)) held++;
    if (held === words.length || (digits !== '' && text.includes(digits))) found.push(customer);
  }
  return found;
}
