export type ImportKind = 'sales' | 'customers';

export type ImportColumn = { name: string; about: string };

type KindDetails = {
  title: string;
  url: string;
  effect: string;
  columns: ImportColumn[];
  /** Where the imported records are seen. */
  result: { label: string; href: string };
};

export const IMPORT_KINDS: Record<ImportKind, KindDetails> = {
  sales: {
    title: 'Import sales',
    url: '/sales/import',
    effect: 'One row for each customer and month. It replaces any earlier figure for them.',
    columns: [
      { name: 'account_no', about: 'The account number of one of your customers' },
      { name: 'month', about: 'Such as 2027-01' },
      { name: 'amount', about: 'Such as 1234.50, or -80.00 for a credit' },
    ],
    result: { label: 'See insights', href: '/insights' },
  },
  customers: {
    title: 'Import customers',
    url: '/customers/import',
    effect: 'Rows add or update customers by account number. A blank cell erases nothing.',
    columns: [
      { name: 'account_no', about: 'Always needed' },
      { name: 'name, type', about: 'Needed for a new customer; type is collision or mechanical' },
      { name: 'address, phone, lat, lng', about: 'Optional' },
      { name: 'rep_email', about: 'Optional: assigns the customer to that team member' },
      {
        name: 'contact_name, contact_role, contact_phone, contact_email',
        about: 'Optional: one contact',
      },
    ],
    result: { label: 'See customers', href: '/customers' },
  },
};
