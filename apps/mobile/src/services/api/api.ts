import { LIMITS, Refusal, type Page } from '@crm/domain';
import type { AxiosProgressEvent } from 'axios';
import type { UploadFile } from '../device';
import type { ApiRequest, Http } from './http';
import { Trouble } from './trouble';

const UPLOAD_TIMEOUT_MS = 180_000;

/** The tokens of one sign-in. */
export interface Credentials {
  accessToken(): string;
  isFresh(): boolean;
  /** Rejects with a Refusal if the server will not renew them. */
  renew(): Promise<void>;
  /** The server has definitely ended this sign-in. */
  ended(message: string): void;
}

type Query = Record<string, string | number | boolean | null | undefined>;

interface UploadOptions {
  fields?: Record<string, string>;
  expect: string;
  onProgress?(event: AxiosProgressEvent): void;
}

/** The API as a signed-in user calls it. */
export class Api {
  private readonly http: Http;
  private readonly credentials: Credentials;
  private renewal: Promise<void> | null = null;

  constructor(http: Http, credentials: Credentials) {
    this.http = http;
    this.credentials = credentials;
  }

  get<Reply>(url: string, params?: Query, expect?: string): Promise<Reply> {
    return this.request({ url, params, expect });
  }

  post<Reply>(url: string, data: object = {}, expect?: string): Promise<Reply> {
    return this.request({ method: 'POST', url, data, expect });
  }

  /** Every page of a list. */
  async list<Item>(url: string, filters?: Query): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const query: Query = { ...filters, limit: LIMITS.pageSize, cursor };
      const page = await this.get<Page<Item>>(url, query, 'items');
      items.push(...page.items);
      cursor = page.next;
    } while (cursor !== null);
    return items;
  }

  upload<Reply>(url: string, file: UploadFile, options: UploadOptions): Promise<Reply> {
    const data = new FormData();
    for (const [name, value] of Object.entries(options.fields ?? {})) data.append(name, value);
    data.append('file', file as Blob);
    const { expect, onProgress: onUploadProgress } = options;
    const timeout = UPLOAD_TIMEOUT_MS;
    return this.request({ method: 'POST', url, data, expect, timeout, onUploadProgress });
  }

  /** The address and header with which an image view can load a stored file. */
  async fileSource(id: string): Promise<{ uri: string; headers: Record<string, string> }> {
    await this.renewIfStale();
    return { uri: `${this.http.baseUrl}/files/${id}`, headers: this.authorization() };
  }

  /** Spares the round trip that an expired token would waste. True if the server was reached. */
  async renewIfStale(): Promise<boolean> {
    if (this.credentials.isFresh()) return false;
    await this.renew();
    return true;
  }

  async request<Reply>(request: ApiRequest): Promise<Reply> {
    await this.renewIfStale();
    const usedToken = this.credentials.accessToken();
    try {
      return await this.send(request);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    if (this.credentials.accessToken() === usedToken) await this.renew();
    return this.send<Reply>(request).catch((error: unknown) => {
      // The refresh was granted, so this is not the definite answer that signs a user out.
      throw isUnauthorized(error) ? new Trouble('server', error.message) : error;
    });
  }

  private authorization(): Record<string, string> {
    return { Authorization: `Bearer ${this.credentials.accessToken()}` };
  }

  private async send<Reply>(request: ApiRequest): Promise<Reply> {
    try {
      const headers = { ...request.headers, ...this.authorization() };
      return await this.http.request<Reply>({ ...request, headers });
    } catch (error) {
      throw isDeactivation(error) ? this.end(error.message) : error;
    }
  }

  /** Requests that meet a 401 together share one refresh. */
  private renew(): Promise<void> {
    this.renewal ??= this.credentials
      .renew()
      .catch((error: unknown) => {
        if (isDeactivation(error)) throw this.end(error.message);
        if (isUnauthorized(error)) throw this.end('Your sign-in has ended. Sign in again.');
        throw error instanceof Refusal ? new Trouble('server', error.message) : error;
      })
      .finally(() => {
        this.renewal = null;
      });
    return this.renewal;
  }

  /** Trouble rather than a Refusal, so that the write in hand stays queued for the next sign-in. */
  private end(message: string): Trouble {
    this.credentials.ended(message);
    return new Trouble('server', message);
  }
}

type RefusalWith<Status extends number> = Refusal & { status: Status };

function isUnauthorized(error: unknown): error is RefusalWith<401> {
  return error instanceof Refusal && error.status === 401;
}

function isDeactivation(error: unknown): error is RefusalWith<403> {
  return error instanceof Refusal && error.body.code === 'member_deactivated';
}
