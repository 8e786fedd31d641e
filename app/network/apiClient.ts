import axios from 'axios';
import {z} from 'zod';

import {hasErrorCode, RequestError, toRequestError} from '@veduta/app/network/requestError';
import type {Services} from '@veduta/app/services/services';
import {type DeviceCredentials, deviceCredentialsSchema} from '@veduta/domain/device';

const DEFAULT_TIMEOUT_MS = 15_000;

const REGISTRATION_REQUEST: ApiRequest<DeviceCredentials> = {method: 'POST', path: '/devices', body: {}, schema: deviceCredentialsSchema};

export interface ApiRequest<Response> {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** Defaults to JSON. */
  responseType?: 'arraybuffer';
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
  const http = axios.create({baseURL: apiUrl, adapter: network.httpAdapter});
  // Concurrent requests share these promises, so that the device registers only once.
  let tokenPromise: Promise<string> | null = null;
  let reregistrationPromise: Promise<unknown> | null = null;

  async function sendWithToken<Response>(request: ApiRequest<Response>, token: string | null): Promise<Response> {
    const {method = 'GET', path, query, body, responseType, schema, signal, timeoutMs = DEFAULT_TIMEOUT_MS} = request;
    const headers = token === null ? {} : {Authorization: `Bearer ${token}`};
    const response = await http.request<unknown>({method, url: path, params: query, data: body, headers, responseType, signal, timeout: timeoutMs}).catch((error: unknown) => {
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

  function getToken(): Promise<string> {
    tokenPromise ??= loadToken().catch((error: unknown) => {
      tokenPromise = null;
      throw error;
    });
    return tokenPromise;
  }

  /** The token is the wallet's only credential, so it is never replaced. It is valid again once the server's database is restored. */
  function registerExistingToken(token: string): Promise<unknown> {
    reregistrationPromise ??= sendWithToken({...REGISTRATION_REQUEST, body: {token}}, null).finally(() => {
      reregistrationPromise = null;
    });
    return reregistrationPromise;
  }

  return {
    async sendRequest(request) {
      const token = await getToken();
      try {
        return await sendWithToken(request, token);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        await registerExistingToken(token);
        return sendWithToken(request, token);
      }
    },
    resolveUrl: link => http.getUri({url: link}),
  };
}
