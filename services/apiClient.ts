import type { Language } from '@harupum/domain/account';
import { errorBodySchema } from '@harupum/domain/errors';
import { create as createAxios } from 'axios';
import { z } from 'zod';

import { ApiError, ConnectionError } from '@/services/apiErrors';

const REQUEST_TIMEOUT_MS = 15_000;

/** The response schema of a route that returns 204. */
export const noContentSchema = z.null();

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  headers?: Record<string, string>;
  data?: object;
}

export interface ApiResponse {
  status: number;
  data: unknown;
}

export interface ApiClient {
  /** Rejects with an ApiError or a ConnectionError. */
  request<Body>(responseSchema: z.ZodType<Body>, request: ApiRequest): Promise<Body>;
  /** Returns the absolute URL of `path`, for a transfer that does not use axios. */
  getUrl(path: string): string;
  abortRequests(): void;
}

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  getLanguage: () => Language;
  onUnauthorized: () => void;
}

/** A body that matches neither schema is not this API's: a captive portal responds with 200. */
export function parseResponse<Body>(
  responseSchema: z.ZodType<Body>,
  { status, data }: ApiResponse,
): Body {
  if (status >= 400) {
    const errorBody = errorBodySchema.safeParse(data);
    if (errorBody.success) throw new ApiError(status, errorBody.data);
  } else {
    const body = responseSchema.safeParse(status === 204 ? null : data);
    if (body.success) return body.data;
  }
  throw new ConnectionError(`The body of a ${status} response does not match the API's schema`);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const axiosInstance = createAxios({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  let abortController = new AbortController();

  function getHeaders(): Record<string, string> {
    const token = options.getToken();
    return {
      'Accept-Language': options.getLanguage(),
      ...(token !== null && { Authorization: `Bearer ${token}` }),
    };
  }

  async function sendRequest(request: ApiRequest): Promise<ApiResponse> {
    try {
      const { signal } = abortController;
      const headers = { ...getHeaders(), ...request.headers };
      return await axiosInstance.request<unknown>({ ...request, headers, signal });
    } catch (error) {
      throw new ConnectionError(`${request.method} ${request.url} got no response`, {
        cause: error,
      });
    }
  }

  return {
    async request(responseSchema, request) {
      const token = options.getToken();
      try {
        return parseResponse(responseSchema, await sendRequest(request));
      } catch (error) {
        // A late 401 for a previous token must not end the current session.
        if (error instanceof ApiError && error.status === 401 && token === options.getToken()) {
          options.onUnauthorized();
        }
        throw error;
      }
    },
    getUrl: (path) => axiosInstance.getUri({ url: path }),
    abortRequests() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
