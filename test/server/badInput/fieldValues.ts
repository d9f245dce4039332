// Derives test values from the JSON Schema of a field.
import { randomUUID } from 'node:crypto';

import { MAX_LONG_TEXT_LENGTH } from '@harupum/domain/limits';
import { omit } from 'es-toolkit';

const VALUES_BY_TYPE = {
  null: null,
  boolean: true,
  number: 7,
  string: 'text',
  array: [[]],
  object: { key: 1 },
};

const INVALID_VALUES_BY_FORMAT = {
  uuid: ['1', 'null', `${randomUUID()}0`, "' or 1=1 --", '../..'],
  date: ['2026-02-30', '2026-13-01', '0000-01-01', '1899-12-31', '10000-01-01', 'infinity'],
  'date-time': [
    '2026-02-30T00:00:00Z',
    '2026-03-09T24:00:00Z',
    '2026-03-09T09:00:00',
    '0000-01-01T00:00:00+09:00',
    '9999-12-31T23:59:59-09:00',
  ],
};

const BOUNDARY_VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', randomUUID().toUpperCase()],
  date: ['1900-01-01', '2999-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '2999-12-31T23:59:59.999999999Z'],
};

const INVALID_SORT_KEYS = [
  null,
  [],
  ['\0'],
  [1, 2],
  ['2026-03-09', '1'],
  ['2026-02-30', randomUUID()],
  ['2026-02-30T00:00:00Z', randomUUID()],
];

/** For the fields whose rules JSON Schema does not express. */
export const INVALID_VALUES_BY_NAME = {
  cursor: [
    '-1',
    '1.5',
    '9'.repeat(20),
    ...INVALID_SORT_KEYS.map((key) => Buffer.from(JSON.stringify(key)).toString('base64url')),
  ],
  period: ['2026-13', '2026-00', '0000-01', '2026-02-01'],
};

function listInvalidStrings({ format, enum: options, maxLength = MAX_LONG_TEXT_LENGTH }) {
  return [
    '\0',
    'a\0b',
    'a'.repeat(maxLength + 1),
    ...(options ? ['unknown', 'constructor'] : []),
    ...(INVALID_VALUES_BY_FORMAT[format] ?? []),
  ];
}

function listInvalidNumbers({ type, minimum, maximum, multipleOf }) {
  const fractions = type === 'integer' || multipleOf ? [minimum + 0.25] : [];
  return [minimum - 1, maximum + 1, 1e308, -1e308, ...fractions].filter(Number.isFinite);
}

function listInvalidArrays({ items, maxItems }) {
  const createItem = (_, index) => (items.format === 'uuid' ? randomUUID() : `item ${index}`);
  const longArrays = maxItems ? [Array.from({ length: maxItems + 1 }, createItem)] : [];
  return [...listInvalidJsonValues(items).map((item) => [item]), ...longArrays];
}

function listInvalidObjects({ properties }) {
  return Object.entries(properties).flatMap(([name, schema]) =>
    listInvalidJsonValues(schema).map((value) => ({ [name]: value })),
  );
}

const GENERATORS_BY_TYPE = {
  // Only JSON can carry an unpaired surrogate.
  string: (schema) => [...listInvalidStrings(schema), '\uD800'],
  integer: listInvalidNumbers,
  number: listInvalidNumbers,
  array: listInvalidArrays,
  object: listInvalidObjects,
};

/** Returns values that `schema` must reject in a JSON body. */
export function listInvalidJsonValues(schema) {
  const variants = schema.anyOf ?? [schema];
  const validTypes = variants.map(({ type }) => (type === 'integer' ? 'number' : type));
  return [
    ...Object.values(omit(VALUES_BY_TYPE, validTypes)),
    ...variants.flatMap((variant) => GENERATORS_BY_TYPE[variant.type]?.(variant) ?? []),
  ];
}

/** Returns values that `schema` must reject in a URL or a form, where an array repeats the field. */
export function listInvalidTextValues(schema) {
  return [...(schema.anyOf ?? [schema]).flatMap(listInvalidStrings), ['a', 'b']];
}

/** Returns extreme values that a route may accept or reject. */
export function listBoundaryValues(schema) {
  if (schema.anyOf) return schema.anyOf.flatMap(listBoundaryValues);
  if (schema.format) return BOUNDARY_VALUES_BY_FORMAT[schema.format] ?? [];
  if (schema.enum) return schema.enum;
  if (schema.type === 'string') {
    return ['', ' ', '\\', `%_'"{`, '1900-01', '2999-12', '가'.repeat(schema.maxLength ?? 1)];
  }
  if (schema.type === 'array') {
    return [[], ...listBoundaryValues(schema.items).map((item) => [item, item])];
  }
  if (schema.type === 'null') return [null];
  return [schema.minimum, schema.maximum].filter(Number.isFinite);
}
