import { Refusal, type ErrorBody } from '@crm/domain';

const WIFI_LOGIN_STATUS = 511;

/** A failure that settles nothing: the request may or may not have taken effect. Try again. */
export class Trouble extends Error {
  readonly kind: 'no_connection' | 'server';
  readonly retryAfterMs: number;

  constructor(kind: Trouble['kind'], message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'Trouble';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

export const noConnection = (): Trouble => new Trouble('no_connection', 'No connection');

/** Whether a status is worth another try, rather than being the server's answer. */
export function isPassing(status: number): boolean {
  return status >= 500 || status === 408 || status === 429;
}

function isErrorBody(data: unknown): data is ErrorBody {
  const { code, message } = (data ?? {}) as Partial<ErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}

function waitAskedBy(retryAfter: unknown, now: number): number {
  if (typeof retryAfter !== 'string') return 0;
  const ms = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now;
  return ms > 0 ? ms : 0;
}

/** What a reply other than a success means. One that is not this API's is no connection. */
export function failureOf(
  reply: { status: number; data: unknown; retryAfter?: unknown },
  now: number,
): Refusal | Trouble {
  const { status, data, retryAfter } = reply;
  if (isPassing(status) && status !== WIFI_LOGIN_STATUS) {
    const message = isErrorBody(data) ? data.message : `The server answered with error ${status}`;
    return new Trouble('server', message, waitAskedBy(retryAfter, now));
  }
  return status >= 400 && isErrorBody(data) ? new Refusal(status, data) : noConnection();
}

/** What to tell the user when something that cannot wait in the queue has failed. */
export function explain(error: unknown, action = 'This'): string {
  if (error instanceof Trouble && error.kind === 'no_connection') {
    return `${action} needs a connection`;
  }
  return error instanceof Error ? error.message : 'Something went wrong';
}
