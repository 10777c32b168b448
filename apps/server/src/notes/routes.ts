import { object } from 'yup';
import { pagingFields } from '../http/paging';
import { route, type Route } from '../http/route';
import { visibleRecord } from '../records/queries';
import { notesPage } from './history';

export const noteRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/customers/:id/notes',
    access: 'member',
    summary: 'List the notes from everyone’s visits to a customer, newest first',
    query: object(pagingFields),
    async handle({ services: { db }, caller, id, query }) {
      return notesPage(db, await visibleRecord(db, caller.member, 'customers', id), query);
    },
  }),
];
