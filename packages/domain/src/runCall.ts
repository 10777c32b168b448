import type { Command } from './command';
import { commands } from './commands';
import { isId, parse } from './fields';
import type { Call } from './protocol';
import type { Reading } from './reads';
import { COLLECTION_PATHS, type Collection } from './records';
import { notFound, Refusal } from './refusal';
import { Workspace, type Change, type Context } from './workspace';

export interface CommandRoute {
  method: Call['method'];
  /** Such as `/visits` or `/visits/:id`. */
  path: string;
  collection: Collection;
  commands: Command[];
}

export interface CallEffect {
  /** The record that the call is about. */
  collection: Collection;
  id: string;
  status: 200 | 201 | 204;
  /** That record as it now is; null after a delete. */
  record: Change['after'];
  changes: Change[];
}

const routes = new Map<string, CommandRoute>();
for (const command of Object.values<Command>(commands)) {
  const { method, collection } = command;
  const path = COLLECTION_PATHS[collection] + (method === 'POST' ? '' : '/:id');
  const route = routes.get(`${method} ${path}`) ?? { method, path, collection, commands: [] };
  route.commands.push(command);
  routes.set(`${method} ${path}`, route);
}

export const COMMAND_ROUTES: readonly CommandRoute[] = [...routes.values()];

export interface ResolvedCall {
  collection: Collection;
  /** Undefined for a create that leaves the id to the server. */
  id: string | undefined;
  commands: Command[];
}

/** Which commands a call asks for, and on which record. */
export function resolveCall({ method, path, body }: Call): ResolvedCall {
  const [, base, pathId] = /^(\/[a-z-]+)(?:\/([^/]+))?$/.exec(path) ?? [];
  const route = routes.get(`${method} ${base}${pathId ? '/:id' : ''}`);
  if (!route) throw new Refusal(404, { code: 'not_found', message: 'There is no such call' });
  const id = pathId ?? body?.id;
  return {
    collection: route.collection,
    id: typeof id === 'string' ? id.toLowerCase() : undefined,
    commands: route.commands.filter((command) => command.selectedBy?.(body ?? {}) ?? true),
  };
}

const STATUS = { POST: 201, PATCH: 200, DELETE: 204 } as const;

/** Judges a write and works out what it changes. Throws a Refusal, having changed nothing. */
export function* runCall(call: Call, context: Context): Reading<CallEffect> {
  const { collection, commands, id: givenId } = resolveCall(call);
  if (commands.length === 0) {
    throw new Refusal(422, { code: 'invalid', message: 'The body names nothing to change' });
  }
  const body = call.method === 'DELETE' ? {} : call.body;
  const inputs: unknown[] = commands.map((command) => parse(command.schema, body));
  const id = givenId ?? context.newId();
  if (!isId(id)) throw notFound('record');

  const workspace = new Workspace(context);
  if (call.method === 'POST' && givenId) yield* workspace.requireUnused(collection, id);
  for (const [index, command] of commands.entries()) {
    yield* command.run(workspace, id, inputs[index]);
  }
  const record =
    call.method === 'DELETE' ? null : ((yield* workspace.find(collection, id)) ?? null);
  return { collection, id, status: STATUS[call.method], record, changes: workspace.changes };
}
