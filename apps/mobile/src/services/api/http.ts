import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Device } from '../device';
import { failureOf, noConnection } from './trouble';

const TIMEOUT_MS = 20_000;

export interface ApiRequest extends AxiosRequestConfig {
  /** A field that the reply must have, which tells it from a Wi-Fi login page's JSON. */
  expect?: string;
}

/** Requests to one server. Each ends in the API's own reply, a Refusal or Trouble. */
export class Http {
  readonly baseUrl: string;
  private readonly axios: AxiosInstance;
  private readonly device: Device;

  constructor(serverUrl: string, device: Device) {
    this.baseUrl = `${serverUrl}/api`;
    this.device = device;
    this.axios = axios.create({
      baseURL: this.baseUrl,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...(device.adapter && { adapter: device.adapter }),
    });
  }

  async request<Reply>({ expect, ...config }: ApiRequest): Promise<Reply> {
    const { status, data, headers } = await this.axios.request<unknown>(config).catch(() => {
      throw noConnection();
    });
    const isOurs = typeof data === 'object' && data !== null && (!expect || expect in data);
    if (status < 300 && (isOurs || (status === 204 && !expect))) return data as Reply;
    throw failureOf({ status, data, retryAfter: headers['retry-after'] }, this.device.now());
  }
}
