import { server } from '../fixtures.ts';

/** Repeats a field whose value is an array, and omits one whose value is undefined. */
function listFieldEntries(fields = {}) {
  return Object.entries(fields).flatMap(([name, values = []]) =>
    [values].flat().map((value) => [name, value]),
  );
}

function createFormData(form) {
  const formData = new FormData();
  for (const [name, value] of listFieldEntries(form)) {
    formData.append(name, Buffer.isBuffer(value) ? new Blob([value]) : value);
  }
  return formData;
}

export function sendRequest({ route, token, header, path, query, body, form, contentType }) {
  const [method, urlPattern] = route.split(' ');
  const pathname = urlPattern.replaceAll(/:(\w+)/g, (_, name) => encodeURIComponent(path[name]));
  return server.app.inject({
    method,
    url: `${pathname}?${new URLSearchParams(listFieldEntries(query))}`,
    headers: {
      ...header,
      authorization: `Bearer ${token}`,
      ...(contentType && { 'content-type': contentType }),
    },
    payload: form ? createFormData(form) : body,
  });
}

/** Sends `requests` in order, and describes each response whose status is not expected. */
export async function listUnexpectedResponses(requests, isExpectedStatus) {
  const descriptions = [];
  for (const request of requests) {
    const { statusCode } = await sendRequest(request);
    if (!isExpectedStatus(statusCode)) descriptions.push(`${statusCode}: ${request.description}`);
  }
  return descriptions;
}
