import type { Contact, Customer } from './records';
import { searchable } from './searchable';

/**
 * The places of those whose name, account number or contacts hold every word typed, in any order,
 * or that have the phone number typed, however either side punctuates it.
 */
export type CustomerFinder = (query: string) => readonly number[];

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

function textsOf(customers: readonly Customer[], contacts: readonly Contact[]): string[] {
  const parts = new Map(customers.map((customer) => [customer.id, [customerText(customer)]]));
  for (const contact of contacts) parts.get(contact.customerId)?.push(contactText(contact));
  return customers.map(({ id }) => parts.get(id)!.join(' '));
}

export function customerFinder(
  customers: readonly Customer[],
  contacts: readonly Contact[],
): CustomerFinder {
  const texts = textsOf(customers, contacts);
  const everyPlace = texts.map((_, place) => place);
  const narrowed = (places: number[], word: string): number[] =>
    places.filter((place) => texts[place]!.includes(word));

  // Each letter looks only through what the one before it left.
  const known = new Map<string, number[]>();
  const holding = (word: string): number[] => {
    const places = known.get(word) ?? narrowed(known.get(word.slice(0, -1)) ?? everyPlace, word);
    known.set(word, places);
    return places;
  };

  return (query) => {
    const [first = '', ...others] = fold(query).trim().split(/\s+/);
    const byWords = others.reduce(narrowed, holding(first));
    const digits = PHONE_LIKE.test(query) ? digitsOf(query) : '';
    if (digits === '' || digits === query) return byWords;
    return [...new Set([...byWords, ...holding(digits)])].sort((a, b) => a - b);
  };
}
