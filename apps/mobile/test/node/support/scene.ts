import { createTeam } from '../../../../server/test/harness';
import { signedInApp } from './app';
import type { PhoneOptions } from './phone';
import { workOn } from './work';

/** A dealership whose rep has one shop, one planned visit, and a phone that has just synced. */
export async function repAtWork(server: { url: string }, options?: PhoneOptions) {
  const team = await createTeam(server);
  const customer = await team.createCustomer();
  const visit = await team.addVisit(customer);
  const app = await signedInApp(server, team.rep, options);
  const { phone } = app;
  phone.link.requests.length = 0;
  return { ...team, customer, visit, app, phone, link: phone.link, work: workOn(app) };
}

export const titlesOf = (tasks: readonly { title: string }[]) =>
  tasks.map(({ title }) => title).sort();
