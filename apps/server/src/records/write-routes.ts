import { COMMAND_ROUTES, type Call, type Command } from '@crm/domain';
import { object, type AnyObjectSchema, type Schema } from 'yup';
import { sentWrite } from '../http/idempotency';
import { route, type Route } from '../http/route';
import { bodyOf, performCall } from './calls';

const STATUS = { POST: 201, PATCH: 200, DELETE: 204 };

/** Describes a route's body. Where commands share it, no one field is required of every call. */
function bodySchemaOf(commands: Command[]): AnyObjectSchema | undefined {
  if (commands.length === 1) return commands[0]?.schema;
  const fields = commands.toReversed().flatMap(({ schema }) => Object.entries(schema.fields));
  const optional = fields.map(([name, field]) => [name, (field as Schema).optional()]);
  return object(Object.fromEntries(optional) as AnyObjectSchema['fields']);
}

/** One for each route of the domain's commands, which judge for themselves who may do what. */
export const writeRoutes: Route[] = COMMAND_ROUTES.map(({ method, path, commands }) =>
  route({
    method,
    path,
    access: 'member',
    summary: commands.map((command) => command.label).join('; '),
    body: method === 'DELETE' ? undefined : bodySchemaOf(commands),
    checksOwnBody: true,
    status: STATUS[method],
    async handle({ services, caller, request }) {
      return bodyOf(services.db, await performCall(services, caller, sentWrite(request) as Call));
    },
  }),
);
