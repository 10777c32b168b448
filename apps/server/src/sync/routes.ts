import type { KeyedCall } from '@crm/domain';
import { object } from 'yup';
import { limitField, pagingFields } from '../http/paging';
import { route, type Route } from '../http/route';
import { batchSchema, runBatch } from './batch';
import { pullPage } from './pull';

const PULL_PAGE_ROWS = 1000;

export const syncRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/sync',
    access: 'member',
    summary: 'What changed since a cursor; without one, all that a phone holds',
    query: object({ ...pagingFields, limit: limitField(PULL_PAGE_ROWS, PULL_PAGE_ROWS) }),
    handle: ({ services, caller, query }) => pullPage(services, caller, query),
  }),
  route({
    method: 'POST',
    path: '/batch',
    access: 'member',
    summary: 'Make several writes in order, stopping at the first that does not succeed',
    body: batchSchema,
    handle: ({ services, caller, body, request }) =>
      runBatch(services, caller, body.calls as KeyedCall[], request.log),
  }),
];
