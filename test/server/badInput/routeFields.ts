import { createApp } from '@harupum/server/http/createApp';
import { registerRoutes } from '@harupum/server/routes';

import { context, server } from '../fixtures.ts';

/** Returns each HTTP route as 'METHOD /path', also one that the OpenAPI document hides. */
export async function listRoutes() {
  const routes = [];
  const app = await createApp(context);
  app.addHook('onRoute', ({ method, url, websocket }) => {
    if (method !== 'HEAD' && !websocket) routes.push(`${method} ${url}`);
  });
  await registerRoutes(app, context);
  return routes;
}

/** Returns `{ location, name, schema }` for each input of `route` in the OpenAPI document. */
export function listFields(route) {
  const [method, url] = route.split(' ');
  const { parameters = [], requestBody } =
    server.app.swagger().paths[url.replaceAll(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const listBodyFields = (location, contentType) =>
    Object.entries(requestBody?.content[contentType]?.schema.properties ?? {}).map(
      ([name, schema]) => ({ location, name, schema }),
    );
  return [
    ...parameters.map(({ in: location, name, schema }) => ({ location, name, schema })),
    ...listBodyFields('body', 'application/json'),
    ...listBodyFields('form', 'multipart/form-data'),
  ];
}

/** Returns the fields of `route` that hold an id, a nullable id or a list of ids. */
export function listIdFields(route) {
  return listFields(route).filter(
    ({ schema }) => (schema.anyOf?.[0] ?? schema.items ?? schema).format === 'uuid',
  );
}
