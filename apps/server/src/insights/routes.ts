import {
  dayInZone,
  field,
  monthOfDay,
  performanceOf,
  type CustomerInsights,
  type Insights,
} from '@crm/domain';
import { sql } from 'kysely';
import { object } from 'yup';
import { route, type Route } from '../http/route';
import { visibleRecord, visibleRecords } from '../records/queries';
import { monthPeriod, weekPeriod } from './periods';
import { rankTeam } from './ranking';
import { customerInsights, freshnessOf, topCustomersOf } from './sales';
import { sharesOf, tallyOf } from './tallies';

export const insightRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/insights',
    access: 'member',
    summary: 'A month’s sales, visit and issue figures: a rep’s own, or a manager’s team’s',
    query: object({ month: field.month('Month') }),
    async handle({ services, caller, query }): Promise<Insights> {
      const { db } = services;
      const { member: viewer, dealership } = caller;
      const now = services.now();
      const today = dayInZone(now, dealership.timeZone);
      const currentMonth = monthOfDay(today);
      const { month = currentMonth } = query;
      const monthDays = monthPeriod(month, dealership.timeZone);
      const weekDays = weekPeriod(today, dealership.timeZone);

      const shares = await sharesOf(db, { viewer, month, monthDays, weekDays, now });
      const about = { month, currentMonth, ...(await freshnessOf(db, viewer)), computedAt: now };
      if (viewer.role === 'rep') {
        const totals = performanceOf([{ ...tallyOf(shares), target: viewer.monthlyTarget }]);
        return { ...about, totals, reps: [], topCustomers: [] };
      }
      const members = await visibleRecords(db, viewer, 'members', sql`active = 1`);
      const topCustomers = await topCustomersOf(db, dealership.id, month);
      return { ...about, ...rankTeam(members, shares), topCustomers };
    },
  }),
  route({
    method: 'GET',
    path: '/insights/customers/:id',
    access: 'member',
    summary: 'A customer’s sales over twelve months, and this month’s growth',
    async handle({ services, caller, id }): Promise<CustomerInsights> {
      const customer = await visibleRecord(services.db, caller.member, 'customers', id);
      const today = dayInZone(services.now(), caller.dealership.timeZone);
      return customerInsights(services.db, customer, monthOfDay(today));
    },
  }),
];
