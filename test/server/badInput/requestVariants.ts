// Derives bad requests from a valid one. Each variant has a `description` of its change.
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { MAX_JSON_BODY_BYTES } from '@harupum/domain/limits';

import { buildSampleRequest } from '../sampleRequests.ts';
import {
  INVALID_VALUES_BY_NAME,
  listBoundaryValues,
  listInvalidJsonValues,
  listInvalidTextValues,
} from './fieldValues.ts';
import { listFields, listIdFields } from './routeFields.ts';

const JSON_TYPE = 'application/json';
export const FORM_TYPE = 'multipart/form-data; boundary=b';
export const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ndata\r\n';

const MALFORMED_BODIES = {
  'an empty body': [JSON_TYPE, ''],
  'truncated JSON': [JSON_TYPE, '{"name":'],
  'a JSON null': [JSON_TYPE, 'null'],
  'a JSON string': [JSON_TYPE, '"text"'],
  'deeply nested JSON': [JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
  'a __proto__ key': [JSON_TYPE, '{"__proto__":{}}'],
  'invalid UTF-8': [JSON_TYPE, Buffer.from([0xff, 0xfe, 0x00])],
  'JSON one byte over the limit': [JSON_TYPE, '{}'.padEnd(MAX_JSON_BODY_BYTES + 1)],
  'plain text': ['text/plain', 'text'],
  'a malformed content type': [';', '{}'],
  'a form without a boundary': ['multipart/form-data', 'text'],
  'a form without parts': [FORM_TYPE, '--b--'],
  'a truncated form': [FORM_TYPE, FILE_PART],
  'a form with two files': [FORM_TYPE, `${FILE_PART}${FILE_PART}--b--`],
};

function replaceField(request, { location, name }, value) {
  const change = `${location}.${name} = ${inspect(value, { maxStringLength: 40, maxArrayLength: 2 })}`;
  return {
    ...request,
    [location]: { ...request[location], [name]: value },
    description: request.description ? `${request.description}, ${change}` : change,
  };
}

/** A PUT takes different code paths for a stored id and a new one. */
function addCreateVariant(request) {
  if (!/^PUT .*:id$/.test(request.route)) return [request];
  return [request, replaceField(request, { location: 'path', name: 'id' }, randomUUID())];
}

function listInvalidFiles({ form: { file }, maxFileBytes }) {
  const truncatedFile = file.subarray(0, file.length / 2);
  return [
    undefined,
    'text',
    Buffer.alloc(0),
    truncatedFile,
    Buffer.concat([file], maxFileBytes + 1),
  ];
}

function listInvalidValues(request, { location, name, schema }) {
  if (schema.format === 'binary') return listInvalidFiles(request);
  const values =
    location === 'body' ? listInvalidJsonValues(schema) : listInvalidTextValues(schema);
  return [...values, ...(INVALID_VALUES_BY_NAME[name] ?? [])];
}

export function listInvalidVariants(request) {
  const fieldVariants = listFields(request.route).flatMap((field) =>
    listInvalidValues(request, field).map((value) => replaceField(request, field, value)),
  );
  const bodyVariants = Object.entries(MALFORMED_BODIES).map(
    ([description, [contentType, body]]) => ({
      ...request,
      form: undefined,
      body,
      contentType,
      description,
    }),
  );
  return request.body || request.form ? [...fieldVariants, ...bodyVariants] : fieldVariants;
}

export function listBoundaryVariants(request) {
  return listFields(request.route).flatMap((field) => {
    const variants = listBoundaryValues(field.schema).map((value) =>
      replaceField(request, field, value),
    );
    if (['path', 'header'].includes(field.location)) return variants;
    return [...variants, replaceField(request, field, undefined)].flatMap(addCreateVariant);
  });
}

/** Replaces each id, and then all ids, with the id of the same kind in `otherData`. */
export function listForeignIdVariants(request, otherData) {
  const otherRequest = buildSampleRequest(request.route, otherData);
  // A sample upload has a new id, which belongs to nobody.
  if (otherRequest.form) otherRequest.form.id = otherData[otherRequest.recordName].id;
  const replaceId = (variant, field) =>
    replaceField(
      variant,
      field,
      otherRequest[field.location]?.[field.name] ?? otherData[field.name],
    );

  const idFields = listIdFields(request.route);
  const variants = idFields.flatMap((field) => {
    const variant = replaceId(request, field);
    return field.location === 'path' ? [variant] : addCreateVariant(variant);
  });
  return idFields.length > 1 ? [...variants, idFields.reduce(replaceId, request)] : variants;
}
