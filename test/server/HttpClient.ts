export class HttpError extends Error {
  readonly status: number;

  constructor(message: string, status: number) {
    super(message);
    this.status = status;
  }
}

/** Calls a server in another process. */
export class HttpClient {
  readonly serverUrl: string;
  readonly token: string;

  constructor(serverUrl: string, token = '') {
    this.serverUrl = serverUrl;
    this.token = token;
  }

  /** Resolves to the JSON body, or to the bytes of any other. Throws unless the status is 2xx. */
  async sendRequest(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const { ok, status, headers } = response;
    if (!ok) {
      throw new HttpError(
        `${method} ${path} responded with ${status}: ${await response.text()}`,
        status,
      );
    }
    return headers.get('content-type')?.includes('json') ? response.json() : response.bytes();
  }
}
