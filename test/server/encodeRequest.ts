type Fields<Value> = Record<string, Value | Value[] | undefined>;

export interface RouteRequest {
  /** Has the form 'METHOD /path', with a `:name` for each field of `path`. */
  route: string;
  token: string;
  header?: Record<string, string>;
  path?: Record<string, string>;
  query?: Fields<string>;
  body?: object;
  form?: Fields<string | Buffer>;
  contentType?: string;
}

/** Repeats a field whose value is an array, and omits one whose value is undefined. */
function listFieldEntries<Value>(fields: Fields<Value> = {}): [string, Value][] {
  return Object.entries(fields).flatMap(([name, values = []]) =>
    (Array.isArray(values) ? values : [values]).map((value): [string, Value] => [name, value]),
  );
}

function createFormData(form: Fields<string | Buffer>): FormData {
  const formData = new FormData();
  for (const [name, value] of listFieldEntries(form)) {
    formData.append(name, Buffer.isBuffer(value) ? new Blob([new Uint8Array(value)]) : value);
  }
  return formData;
}

export function encodeRequest({
  route,
  token,
  header,
  path = {},
  query,
  body,
  form,
  contentType,
}: RouteRequest) {
  const [method, urlPattern = ''] = route.split(' ');
  const pathname = urlPattern.replaceAll(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(path[name])),
  );
  return {
    method,
    url: `${pathname}?${new URLSearchParams(listFieldEntries(query))}`,
    headers: {
      ...header,
      authorization: `Bearer ${token}`,
      ...(contentType && { 'content-type': contentType }),
    },
    payload: form ? createFormData(form) : body,
  };
}
