import {AxiosError, type InternalAxiosRequestConfig} from 'axios';

import type {Network} from '@veduta/app/services/network';
import {ApiError, ERROR_STATUSES} from '@veduta/domain/apiError';

export interface FakeRequest {
  /** Such as `GET /credits`. */
  route: string;
  /** The path segment that matched `:id`. */
  id: string;
  query: Record<string, unknown>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  token: string | undefined;
}

/** Answers the app's requests in memory. A handler returns the response body or throws an `ApiError`. */
export class FakeServer implements Network {
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, (request: FakeRequest) => unknown>();
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  constructor() {
    this.setHandler('POST /devices', () => ({id: crypto.randomUUID(), token: `token-${this.getRequests('POST /devices').length}`}));
    this.setHandler('GET /scenes/changes', () => ({scenes: [], deletedIds: [], isReset: false, cursor: '0', hasMore: false}));
  }

  /** In `route`, `:id` matches a UUID. */
  setHandler(route: string, handler: (request: FakeRequest) => unknown) {
    this.handlers.set(route, handler);
  }

  getHandler(route: string) {
    return this.handlers.get(route)!;
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  subscribeToConnectivity = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  httpAdapter = async (config: InternalAxiosRequestConfig) => {
    if (!this.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const [id = ':id'] = /[\da-f-]{36}/.exec(config.url!) ?? [];
    const route = `${config.method!.toUpperCase()} ${config.url!.replace(id, ':id')}`;
    const token = config.headers.Authorization?.toString().replace('Bearer ', '');
    const request = {route, id, query: config.params ?? {}, body: config.data && JSON.parse(config.data), token};
    this.requests.push(request);
    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      const handler = this.handlers.get(route);
      if (!handler) {
        throw new ApiError('not_found', `No handler for ${route}`);
      }
      return {...response, data: await handler(request)};
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const data = {code: error.code, message: error.message};
      const headers = {'retry-after': error.retryAfterSeconds?.toString()};
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, {...response, status: ERROR_STATUSES[error.code], headers, data});
    }
  };
}
