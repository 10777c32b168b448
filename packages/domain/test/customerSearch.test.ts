import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  customerFinder,
  customerSieve,
  inNameOrder,
  localInstant,
  NO_CUSTOMER_FILTERS,
  UNASSIGNED,
  type Contact,
  type Customer,
  type CustomerFilters,
  type Member,
} from '../src';

function shop(name: string, fields: Partial<Customer> = {}) {
  const blank = { accountNo: '', accountKey: '', phone: '', lastVisitAt: null, archived: false };
  return {
    id: name,
    name,
    type: 'collision',
    assignedRepId: 'riley',
    ...blank,
    ...fields,
  } as Customer;
}
const names = (customers: Customer[]) => customers.map(({ name }) => name);

describe('searching customers', () => {
  const shops = [
    shop('Muñoz Auto Body', { accountNo: 'AB-0123', phone: '(312) 555-0142' }),
    shop('Joe’s Garage (North)', { accountNo: '77-10', phone: '773.555.9000' }),
    shop('24/7 Towing', { accountNo: '9' }),
  ];
  const contacts = [
    { customerId: '24/7 Towing', name: 'Zoë Park', phone: '+1 847 555 7788', email: 'zp@tow.test' },
    { customerId: 'out of sight', name: 'Nobody', phone: null, email: null },
  ] as Contact[];
  const find = (query: string) =>
    customerFinder(shops, contacts)(query).map((place) => shops[place]!.name);

  it.each([
    ['MUNOZ', 'Muñoz Auto Body'],
    ['  body muñ ', 'Muñoz Auto Body'],
    ['ab-0123', 'Muñoz Auto Body'],
    ['3125550142', 'Muñoz Auto Body'],
    ['312-555-01', 'Muñoz Auto Body'],
    ["joe's", 'Joe’s Garage (North)'],
    ['joes', 'Joe’s Garage (North)'],
    ['(nor', 'Joe’s Garage (North)'],
    ['77-10', 'Joe’s Garage (North)'],
    ['24/7', '24/7 Towing'],
    ['zoe', '24/7 Towing'],
    ['(847) 555-7788', '24/7 Towing'],
    ['zp@tow', '24/7 Towing'],
  ])('%j finds only %s', (query, name) => {
    expect(find(query)).toEqual([name]);
  });

  it.each(['munoz garage', '.*', 'nobody', 'null', '+'])('%j finds nothing', (query) => {
    expect(find(query)).toEqual([]);
  });

  it('finds the same whatever was typed and rubbed out before', () => {
    const keys = fc.array(fc.constantFrom(...'ao n57-(', 'Backspace'), { maxLength: 12 });
    fc.assert(
      fc.property(keys, (pressed) => {
        const typedInto = customerFinder(shops, contacts);
        let query = '';
        for (const key of pressed) {
          query = key === 'Backspace' ? query.slice(0, -1) : query + key;
          expect(typedInto(query)).toEqual(customerFinder(shops, contacts)(query));
        }
      }),
      { numRuns: 1000 },
    );
  });

  it('lists a shop once, and in order, whether a word or its phone matches', () => {
    expect(find('77-')).toEqual(['Joe’s Garage (North)', '24/7 Towing']);
    expect(find('7 5')).toEqual(['Joe’s Garage (North)', '24/7 Towing']);
    expect(find('-1')).toEqual(names(shops));
  });

  it('sorts by name whatever the case and accents', () => {
    const unsorted = ['Zenith', 'Émile Motors', 'acme tire', 'Acme', 'Fox'].map((name) =>
      shop(name),
    );
    expect(names(inNameOrder(unsorted))).toEqual([
      'Acme',
      'acme tire',
      'Émile Motors',
      'Fox',
      'Zenith',
    ]);
  });
});

describe('filtering customers', () => {
  const shops = [
    shop('29 days', { lastVisitAt: localInstant('2027-01-02', '00:00') }),
    shop('30 days', { lastVisitAt: localInstant('2027-01-01', '23:59'), type: 'mechanical' }),
    shop('no rep', { assignedRepId: null }),
    shop('rep left', { assignedRepId: 'casey', type: 'mechanical' }),
    shop('archived', { archived: true }),
  ];
  const members = [
    { id: 'riley', active: true },
    { id: 'casey', active: false },
  ] as Member[];
  const filtered = (filters: Partial<CustomerFilters>, places?: number[]) =>
    customerSieve(
      shops,
      { ...NO_CUSTOMER_FILTERS, ...filters },
      { today: '2027-01-31', members },
    )(places);

  it.each<[Partial<CustomerFilters>, string[]]>([
    [{}, ['29 days', '30 days', 'no rep', 'rep left']],
    [{ type: 'mechanical' }, ['30 days', 'rep left']],
    [{ rep: 'riley' }, ['29 days', '30 days']],
    [{ rep: UNASSIGNED }, ['no rep', 'rep left']],
    [{ notVisited: true }, ['30 days', 'no rep', 'rep left']],
    [{ notVisited: true, type: 'mechanical', rep: 'riley' }, ['30 days']],
    [{ archived: true }, ['archived']],
  ])('%j leaves %j', (filters, left) => {
    expect(names(filtered(filters).customers)).toEqual(left);
  });

  it('leaves and counts only those that a search found', () => {
    expect(filtered({ type: 'mechanical' }, [0, 3, 4])).toEqual({
      customers: [shops[3]],
      counts: { anyType: 2, collision: 1, mechanical: 1, notVisited: 1 },
    });
  });

  it.each<Partial<CustomerFilters>>([
    {},
    { type: 'mechanical' },
    { type: 'collision', notVisited: true },
    { rep: 'riley' },
    { archived: true },
  ])('with %j, each count is what choosing that filter would leave', (filters) => {
    const leftWith = (change: Partial<CustomerFilters>) =>
      filtered({ ...filters, ...change }).customers.length;
    expect(filtered(filters).counts).toEqual({
      anyType: leftWith({ type: null }),
      collision: leftWith({ type: 'collision' }),
      mechanical: leftWith({ type: 'mechanical' }),
      notVisited: leftWith({ notVisited: true }),
    });
  });
});
