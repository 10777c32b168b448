import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Caller, MemberCaller } from '../auth/caller';
import type { Db } from '../db/tables';
import type { Services } from '../services';

/** `account` needs a sign-in; `member` also a dealership; `manager` also that role. */
export type Access = 'public' | 'account' | 'member' | 'manager';

interface Callers {
  public: undefined;
  account: Caller;
  member: MemberCaller;
  manager: MemberCaller;
}

export interface RouteContext<A extends Access = Access, Body = unknown, Query = unknown> {
  services: Services;
  caller: Callers[A];
  /** The path's `:id`, checked to be a UUID; empty where the path has none. */
  id: string;
  body: Body;
  query: Query;
  /**
   * Runs `write` in a transaction. With an Idempotency-Key it runs at most once, and a repeat gets
   * its stored result, which must therefore be JSON. A repeat must have the same `content`, which
   * is the request's body unless given.
   */
  once<Memo>(write: (trx: Db) => Promise<Memo>, content?: unknown): Promise<Memo>;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route<
  A extends Access = Access,
  Body extends AnyObjectSchema = AnyObjectSchema,
  Query extends AnyObjectSchema = AnyObjectSchema,
> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Hangs from `/api`. */
  path: string;
  access: A;
  summary: string;
  body?: Body;
  /** The handler checks the body itself, and `body` only describes it. */
  checksOwnBody?: true;
  query?: Query;
  /** The body is multipart, with a field `file`. */
  upload?: true;
  /** It checks a password or code, for the body's `email` or the caller: refusals are limited. */
  guessable?: true;
  /** Of a success; 200 unless given. */
  status?: number;
  handle(context: RouteContext<A, InferType<Body>, InferType<Query>>): unknown;
}

/** Types a route's handler from its access level and schemas. */
export function route<
  A extends Access,
  Body extends AnyObjectSchema,
  Query extends AnyObjectSchema,
>(definition: Route<A, Body, Query>): Route {
  return definition;
}
