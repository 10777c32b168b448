/** For each column, the headings it goes by, in lower case and without spaces or punctuation. */
export interface Layout<Name extends string> {
  /** The first heading is the column's own. The others count only where that one is absent. */
  headings: Record<Name, readonly string[]>;
  required: readonly NoInfer<Name>[];
}

function layout<Name extends string>(definition: Layout<Name>): Layout<Name> {
  return definition;
}

function joined(starts: string[], ends: string[]): string[] {
  return starts.flatMap((start) => ends.map((end) => start + end));
}

const ACCOUNT_NO = [
  ...joined(
    ['account', 'acct', 'customeraccount'],
    ['no', 'number', 'num', 'nr', 'id', 'code', ''],
  ),
  ...joined(['customer', 'cust'], ['no', 'number', 'num', 'nr', 'id', 'code']),
];
const PHONE = ['phone', 'phonenumber', 'phoneno', 'telephone', 'tel'];
const EMAIL = ['email', 'emailaddress'];

export const SALES_LAYOUT = layout({
  headings: {
    account_no: ACCOUNT_NO,
    month: ['month', 'salesmonth', 'yearmonth', 'monthyear', 'period', 'date'],
    amount: [
      'amount',
      'amt',
      'salesamount',
      'netamount',
      'sales',
      'netsales',
      'totalsales',
      'total',
    ],
  },
  required: ['account_no', 'month', 'amount'],
});

export const CUSTOMER_LAYOUT = layout({
  headings: {
    account_no: ACCOUNT_NO,
    name: [
      'name',
      'accountname',
      ...joined(['customer', 'business', 'company', 'shop'], ['name', '']),
    ],
    type: joined(['', 'customer', 'business', 'shop'], ['type']),
    address: ['address', 'fulladdress', 'streetaddress'],
    phone: PHONE,
    lat: ['lat', 'latitude'],
    lng: ['lng', 'longitude', 'lon', 'long'],
    rep_email: joined(['rep', 'reps', 'salesrep', 'assignedrep'], [...EMAIL, '']),
    contact_name: ['contactname', 'contact', 'contactperson'],
    contact_role: ['contactrole', 'contacttitle'],
    contact_phone: joined(['contact'], [...PHONE, 'mobile']),
    contact_email: joined(['contact'], EMAIL),
  },
  required: ['account_no'],
});

export type ColumnOf<Of> = Of extends Layout<infer Name> ? Name : never;
