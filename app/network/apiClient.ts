import axios from 'axios';
import {z} from 'zod';

import {hasErrorCode, RequestError, toRequestError} from '@veduta/app/network/requestError';
import type {Services} from '@veduta/app/services/services';
import {deviceCredentialsSchema, type DeviceCredentials} from '@veduta/domain/device';

const DEFAULT_TIMEOUT_MS = 15_000;

export const REGISTRATION_REQUEST: ApiRequest<DeviceCredentials> = {method: 'POST', path: '/devices', body: {}, schema: deviceCredentialsSchema};

export interface ApiRequest<Response> {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** Parses the response body. Pass `z.unknown()` to ignore it. */
  schema: z.ZodType<Response>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Registers the device on first use. Rejects with a `RequestError` when the request fails. */
  sendRequest<Response>(request: ApiRequest<Response>): Promise<Response>;
  /** Turns a link that is relative to the API into an absolute URL. */
  resolveUrl(link: string): string;
}

export function createApiClient({apiUrl, network, secrets}: Pick<Services, 'apiUrl' | 'network' | 'secrets'>): ApiClient {
  const http = axios.create({baseURL: apiUrl, adapter: network.sendRequest});
  // Concurrent requests share one promise, so that the device registers only once.
  let tokenPromise: Promise<string> | null = null;

  async function sendWithToken<Response>(request: ApiRequest<Response>, token: string | null): Promise<Response> {
    const {method = 'GET', path, query, body, schema, signal, timeoutMs = DEFAULT_TIMEOUT_MS} = request;
    const headers = token === null ? {} : {Authorization: `Bearer ${token}`};
    const response = await http.request<unknown>({method, url: path, params: query, data: body, headers, signal, timeout: timeoutMs}).catch((error: unknown) => {
      throw toRequestError(error);
    });
    const parsed = schema.safeParse(response.data);
    if (!parsed.success) {
      throw new RequestError('invalid_response', `Invalid response to ${method} ${path}: ${z.prettifyError(parsed.error)}`);
    }
    return parsed.data;
  }

  async function registerDevice(): Promise<string> {
    const {token} = await sendWithToken(REGISTRATION_REQUEST, null);
    await secrets.writeDeviceToken(token);
    return token;
  }

  async function loadToken(): Promise<string> {
    return (await secrets.readDeviceToken()) ?? registerDevice();
  }

  function cacheToken(promise: Promise<string>): Promise<string> {
    tokenPromise = promise;
    promise.catch(() => {
      tokenPromise = null;
    });
    return promise;
  }

  function getToken(): Promise<string> {
    return tokenPromise ?? cacheToken(loadToken());
  }

  return {
    async sendRequest(request) {
      const usedTokenPromise = getToken();
      try {
        return await sendWithToken(request, await usedTokenPromise);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        // The server does not know the token. A concurrent request may already have replaced it.
        const newToken = await (tokenPromise === usedTokenPromise ? cacheToken(registerDevice()) : getToken());
        return sendWithToken(request, newToken);
      }
    },
    resolveUrl: link => http.getUri({url: link}),
  };
}
