import { COLLECTION_PATHS, COLLECTIONS, field, SIGHT, type Collection } from '@crm/domain';
import { sql } from 'kysely';
import { object } from 'yup';
import { listPage, pagingFields } from '../http/paging';
import { route, type Route } from '../http/route';
import { fieldOf } from './columns';
import { LISTINGS } from './listings';
import { allOf, fieldsEqual, foundThroughParents, visibleRecord, visibleRecords } from './queries';
import { salesMonths } from './sales-months';

function listRoute(collection: Collection): Route {
  const { plural, sortedBy, filters, bound } = LISTINGS[collection];
  const { through } = SIGHT[collection];
  const indexed = sql.id(sortedBy);
  const unindexed = sql`${indexed} || ''`;
  return route({
    method: 'GET',
    path: COLLECTION_PATHS[collection],
    access: 'member',
    summary: `List the ${plural} that you may see, by ${sortedBy}`,
    query: object({
      ...pagingFields,
      order: field.choice('Order', ['asc', 'desc']),
      ...(filters as object),
      ...(bound && { from: bound('From'), to: bound('To') }),
    }),
    handle({ services, caller, query: { limit, cursor, order, from, to, ...equal } }) {
      const sorted = foundThroughParents(caller.member, collection) ? unindexed : indexed;
      const wanted = [fieldsEqual(collection, equal)];
      const parentId = through && (fieldOf(equal, through.field) as string | undefined);
      if (collection === 'sales' && parentId) {
        wanted.push(sql`month in (${salesMonths(caller.dealership.id)})`);
      }
      if (from) wanted.push(sql`${sorted} >= ${from}`);
      if (to) wanted.push(sql`${sorted} < ${to}`);
      return listPage(
        { limit, cursor },
        {
          order: [sorted, sql`id`],
          descending: order === 'desc',
          fetch: (onPage, tail) =>
            visibleRecords(services.db, caller.member, collection, allOf([...wanted, onPage]), {
              tail,
              parentId,
            }),
          placeOf: (record) => [fieldOf(record, sortedBy) as string, record.id],
        },
      );
    },
  });
}

function getRoute(collection: Collection): Route {
  return route({
    method: 'GET',
    path: `${COLLECTION_PATHS[collection]}/:id`,
    access: 'member',
    summary: `Read one of the ${LISTINGS[collection].plural}`,
    handle: ({ services, caller, id }) => visibleRecord(services.db, caller.member, collection, id),
  });
}

export const readRoutes: Route[] = COLLECTIONS.flatMap((name) => [listRoute(name), getRoute(name)]);
