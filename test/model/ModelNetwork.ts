import { setImmediate } from 'node:timers/promises';

import { IDEMPOTENCY_HEADER } from '@harupum/domain/sync';
import axios, { type InternalAxiosRequestConfig } from 'axios';

import { server } from './modelServer';

export const FAULT_TYPES = ['lostResponse', 'heldResponse', 'status503', 'captivePortal'] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  target: 'write' | 'pull';
  /** The number of matching requests that pass before the fault occurs. */
  skipCount: number;
}

const activeRequests = new Set<Promise<unknown>>();

/** Resolves once no phone can make progress. Storage and the store use only microtasks. */
export async function waitUntilIdle(): Promise<void> {
  do {
    await Promise.all(activeRequests);
    await setImmediate();
  } while (activeRequests.size > 0);
}

async function forwardRequest(config: InternalAxiosRequestConfig) {
  const request = Promise.resolve(
    server.app.inject({
      method: config.method,
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      payload: config.data,
    }),
  );
  activeRequests.add(request);
  const response = await request.finally(() => activeRequests.delete(request));
  return { status: response.statusCode, data: response.body };
}

/** One phone's network, as an axios adapter. It uses no socket, so a sequence is reproducible. */
export class ModelNetwork {
  signal: 'full' | 'uplinkOnly' | 'none' = 'full';
  /** The idempotency keys of the requests that the server has committed. */
  readonly committedKeys = new Set<string>();
  private faults: Fault[] = [];
  private release = Promise.withResolvers<void>();

  addFault(fault: Fault): void {
    this.faults.push({ ...fault });
  }

  removeFaults(): void {
    this.faults = [];
  }

  releaseResponses(): void {
    this.release.resolve();
    this.release = Promise.withResolvers();
  }

  async sendRequest(config: InternalAxiosRequestConfig) {
    if (this.signal === 'none') throw new Error('The phone is offline');
    const faultType = this.takeFault(config);
    if (faultType === 'captivePortal') return { status: 200, data: '<h1>Wi-Fi login</h1>' };
    if (faultType === 'status503') {
      return { status: 503, data: { code: 'service_unavailable', message: 'Unavailable' } };
    }

    const response = await forwardRequest(config);
    if (response.status < 300) this.committedKeys.add(config.headers[IDEMPOTENCY_HEADER]);
    if (faultType === 'lostResponse' || this.signal === 'uplinkOnly') {
      throw new Error('The response was lost after the commit');
    }
    if (faultType === 'heldResponse') await this.release.promise;
    return response;
  }

  private takeFault({ method, url }: InternalAxiosRequestConfig): Fault['type'] | undefined {
    const fault = this.faults.find(({ target }) =>
      target === 'pull' ? url === '/sync' : method !== 'get',
    );
    if (!fault) return undefined;
    fault.skipCount -= 1;
    if (fault.skipCount >= 0) return undefined;
    this.faults = this.faults.filter((candidate) => candidate !== fault);
    return fault.type;
  }
}
