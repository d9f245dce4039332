import buildSerializer, { type Schema } from 'fast-json-stringify';
import { z } from 'zod';

/** The response schema of status 204. */
export const noContentSchema = z.undefined().describe('No content');

/**
 * Compiles a response schema to a serializer that writes only the schema's fields. The OpenAPI 3.0
 * target expresses null with `nullable`; `anyOf` would be validated on every response.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  const jsonSchema = z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' });
  return buildSerializer(jsonSchema as Schema);
}
