import { Refusal, type ErrorBody } from '@crm/domain';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { violationRefusal } from '../db/violations';

export interface Failure {
  status: number;
  body: ErrorBody;
}

const CODES: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'too_many_requests',
};

export function noSuchPath(): Refusal {
  return new Refusal(404, { code: 'not_found', message: 'There is nothing at this address' });
}

/** What the caller is told of an error. One that is the server's own fault is logged instead. */
export function failureOf(error: unknown, log: FastifyBaseLogger): Failure {
  const refusal = error instanceof Refusal ? error : violationRefusal(error);
  if (refusal) return { status: refusal.status, body: refusal.body };

  const { statusCode = 500, name, code, message, stack } = error as FastifyError;
  if (statusCode >= 400 && statusCode < 500) {
    const known = CODES[statusCode];
    return { status: known ? statusCode : 400, body: { code: known ?? 'invalid', message } };
  }
  // Not the whole error: PostgreSQL attaches the failing row, with its notes and positions.
  log.error({ error: { name, code, message, stack } }, 'request failed');
  return {
    status: 500,
    body: { code: 'server_error', message: 'The server ran into a problem. Try again shortly.' },
  };
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = failureOf(error, request.log);
  void reply.status(status).send(body);
}
