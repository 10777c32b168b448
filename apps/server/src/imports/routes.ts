import { createHash } from 'node:crypto';
import { IMPORT_MAX_BYTES } from '@crm/domain';
import { earlierRun, sentWrite } from '../http/idempotency';
import { route, type Route } from '../http/route';
import { readUpload } from '../http/upload';
import { importCustomers } from './customers';
import { prepareSalesImport } from './sales';

const contentOf = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

export const importRoutes: Route[] = [
  route({
    method: 'POST',
    path: '/sales/import',
    access: 'manager',
    summary: 'Import monthly sales from a CSV file with account_no, month and amount',
    upload: true,
    async handle({ services, caller, request, once }) {
      const { bytes } = await readUpload(request, IMPORT_MAX_BYTES);
      const write = await prepareSalesImport(services.db, caller.dealership, bytes, services.now());
      return once(write, contentOf(bytes));
    },
  }),
  route({
    method: 'POST',
    path: '/customers/import',
    access: 'manager',
    summary: 'Add or update customers from a CSV file, by account_no',
    upload: true,
    async handle({ services, caller, request, once }) {
      const { bytes } = await readUpload(request, IMPORT_MAX_BYTES);
      const body = contentOf(bytes);
      // This import has transactions of its own, so its key is looked up before and stored after.
      const earlier = await earlierRun(services.db, caller.userId, { ...sentWrite(request), body });
      if (earlier) return earlier.memo;
      const result = await importCustomers(services, caller, bytes);
      return once(async () => result, body);
    },
  }),
];
