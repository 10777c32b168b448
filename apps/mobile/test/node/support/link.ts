import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

export interface Sent {
  method: string;
  origin: string;
  /** Under `/api`, without the query. */
  path: string;
  query: string;
  headers: Record<string, string>;
  /** Parsed JSON, or FormData. */
  body: any;
  timeout: number;
}

export interface Answer {
  status: number;
  text: string;
  headers?: Record<string, unknown>;
}

export type Transport = (request: Sent) => Promise<Answer>;

/** Stands between the phone and the server for one request. A rejection is a broken connection. */
export type Fault = (request: Sent, deliver: Transport) => Promise<Answer>;

export const payloadOf = ({ body }: Sent) =>
  body === undefined || body instanceof FormData ? body : JSON.stringify(body);

export const overHttp: Transport = async (request) => {
  const { method, origin, path, query, headers } = request;
  const url = `${origin}/api${path}${query}`;
  const reply = await fetch(url, { method, headers, body: payloadOf(request) });
  return {
    status: reply.status,
    text: await reply.text(),
    headers: Object.fromEntries(reply.headers),
  };
};

const broken = () => Promise.reject(new Error('Network Error'));

export const faults = {
  lostRequest: broken,
  lostReply: (request, deliver) => deliver(request).then(broken),
  duplicate: (request, deliver) => deliver(request).then(() => deliver(request)),
  wifiLogin: async () => ({ status: 200, text: '<!doctype html><h1>Welcome to Shop Wi-Fi</h1>' }),
} satisfies Record<string, Fault>;

/** Answers in the server's place, in this API's error format. */
export function answering(status: number, headers: Answer['headers'] = {}): Fault {
  const text = JSON.stringify({ code: 'injected', message: `Error ${status}` });
  return async () => ({ status, text, headers });
}

function sentOf({
  method,
  baseURL,
  url,
  params,
  headers,
  data,
  timeout,
}: InternalAxiosRequestConfig) {
  const given = Object.entries<string>(params ?? {}).filter(([, value]) => value != null);
  const isJson = typeof data === 'string';
  const authorization = headers.get('authorization');
  return {
    method: method!.toUpperCase(),
    origin: baseURL!.replace(/\/api$/, ''),
    path: url!,
    query: given.length > 0 ? `?${new URLSearchParams(given)}` : '',
    headers: {
      ...(authorization && { authorization: String(authorization) }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.parse(data) : data,
    timeout: timeout ?? 0,
  } satisfies Sent;
}

/** A phone's connection to the server, which a test can watch, cut and disturb. */
export class Link {
  online = true;
  /** Every request that the app has made, also while offline. */
  readonly requests: Sent[] = [];
  private readonly transport: Transport;
  private readonly planned = new Set<{ path: string; fault: Fault; times: number }>();
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(transport: Transport) {
    this.transport = transport;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = sentOf(config);
    this.requests.push(request);
    if (!this.online) return broken();
    const plan = [...this.planned].find(({ path }) => request.path.startsWith(path));
    if (plan && --plan.times === 0) this.planned.delete(plan);
    const deliver = (each: Sent) => this.tracked(this.transport(each));
    const {
      status,
      text,
      headers = {},
    } = await (plan?.fault(request, deliver) ?? deliver(request));
    return { status, statusText: '', data: text, headers: headers as any, config };
  };

  /** Applies a fault to the next requests whose path starts so. Returns the way to lift it. */
  disturb(path: string, fault: Fault, times = 1) {
    const plan = { path, fault, times };
    this.planned.add(plan);
    return () => void this.planned.delete(plan);
  }

  /** Holds up the next such request, or its reply, until the returned function is called. */
  stall(path: string, what: 'request' | 'reply' = 'request') {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    this.disturb(path, async (request, deliver) => {
      if (what === 'request') await released;
      return deliver(request).finally(() => released);
    });
    return release;
  }

  sentTo(path: string) {
    return this.requests.filter((request) => request.path === path);
  }

  /** Waits for one request that is with the server, and tells whether there was any. */
  async finishOne() {
    if (this.underWay.size === 0) return false;
    await Promise.race(this.underWay);
    return true;
  }

  private tracked(answer: Promise<Answer>) {
    const over: Promise<unknown> = answer.catch(() => {}).then(() => this.underWay.delete(over));
    this.underWay.add(over);
    return answer;
  }
}

/** Has the server cut a pull into pages of this many rows. */
export function pagesOf(rows: number): Fault {
  return (request, deliver) =>
    deliver({ ...request, query: `${request.query || '?'}&limit=${rows}` });
}
