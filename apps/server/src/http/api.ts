import { isId, parse } from '@crm/domain';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { signedOut, type Caller } from '../auth/caller';
import { setUpGuessLimits, type GuessLimiter } from '../auth/guess-limits';
import type { Services } from '../services';
import { admit } from './access';
import { noSuchPath } from './errors';
import { sentWrite, writeOnce } from './idempotency';
import type { Access, Route, RouteContext } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

function pathId(request: FastifyRequest): string {
  const id = (request.params as { id?: string }).id?.toLowerCase();
  if (id !== undefined && !isId(id)) throw noSuchPath();
  return id ?? '';
}

/** Some clients declare JSON on every call, a DELETE without a body included. */
function acceptEmptyJson(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser('application/json');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );
}

function addRoute(
  api: FastifyInstance,
  services: Services,
  limitGuesses: GuessLimiter,
  route: Route,
): void {
  const { method, path, access, body, checksOwnBody, query, status = 200 } = route;
  api.route({
    method,
    url: path,
    config: { access },
    async handler(request, reply) {
      const { caller } = request;
      const once: RouteContext['once'] = (write, content = request.body) => {
        if (!caller) throw signedOut();
        return writeOnce(services, caller.userId, { ...sentWrite(request), body: content }, write);
      };
      const context: Parameters<Route['handle']>[0] = {
        services,
        caller,
        id: pathId(request),
        body: body && !checksOwnBody ? parse(body, request.body ?? {}) : request.body,
        query: query && parse(query, request.query),
        once,
        request,
        reply: reply.status(status),
      };
      if (!route.guessable) return reply.send(await route.handle(context));
      request.guessedAccount = caller?.userId ?? context.body.email;
      return reply.send(await limitGuesses(request, reply, () => route.handle(context)));
    },
  });
}

export async function serveApi(
  app: FastifyInstance,
  services: Services,
  routes: readonly Route[],
): Promise<void> {
  await app.register(
    async (api) => {
      acceptEmptyJson(api);
      await api.register(multipart);
      const limitGuesses = await setUpGuessLimits(api);
      api.decorateRequest('caller');
      // Before the body is read. A route that states no access level is for managers alone.
      api.addHook('onRequest', async (request, reply) => {
        void reply.header('cache-control', 'no-store');
        const { access = 'manager' } = request.routeOptions.config;
        if (access === 'public') return;
        request.caller = await admit(services, access, request.headers.authorization);
      });
      for (const route of routes) addRoute(api, services, limitGuesses, route);
    },
    { prefix: '/api' },
  );
}
