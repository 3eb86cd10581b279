import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { isPlainObject } from 'es-toolkit';

interface RequestParts {
  id?: string;
  query?: Record<string, unknown>;
  body?: unknown;
  contentType?: string;
  headers?: Record<string, string>;
}

/** A title, and the parts that replace those of the valid request. */
type Mutation = [title: string, replacedParts: RequestParts];
type TitledValue = [title: string, value: unknown];

const OVERSIZED_JSON = JSON.stringify({ padding: 'a'.repeat(70_000) });
const VALUES_OF_EACH_TYPE = [true, 1, 'text', ['text'], { key: 'text' }];
const INVALID_IDS = ['1', 'null', '%00', '%E0%A4%A', '%ED%A0%80', 'a'.repeat(5000), randomUUID()];
const INVALID_CURSORS = ['invalid', `${'z'.repeat(36)}1`, `${randomUUID()}\0`].map((text) =>
  Buffer.from(text).toString('base64url'),
);

function listInvalidValues(validValue: unknown): TitledValue[] {
  if (typeof validValue === 'string') {
    return [
      ['NUL', `${validValue}\0`],
      ['5,000 characters', 'a'.repeat(5000)],
    ];
  }
  return typeof validValue === 'number'
    ? [2 ** 31, 1e308, -1e308].map((value) => [String(value), value])
    : [];
}

/** Returns copies of `validValue` in which the value itself, or one nested field, is invalid. */
function mutateJsonValue(validValue: unknown): TitledValue[] {
  const wrongTypes = VALUES_OF_EACH_TYPE.filter(
    (value) => value.constructor !== validValue?.constructor,
  ).map((value): TitledValue => [JSON.stringify(value), value]);
  const surrogates: TitledValue[] =
    typeof validValue === 'string' ? [['lone surrogate', `${validValue}\ud800`]] : [];
  const nestedValues = isPlainObject(validValue)
    ? Object.entries(validValue).flatMap(([key, fieldValue]) =>
        mutateJsonValue(fieldValue).map(([title, value]): TitledValue => [
          `${key}: ${title}`,
          { ...validValue, [key]: value },
        ]),
      )
    : [];
  return [...wrongTypes, ...surrogates, ...listInvalidValues(validValue), ...nestedValues];
}

function mutateJsonBody(body: object): Mutation[] {
  const json = JSON.stringify(body);
  return [
    ...mutateJsonValue(body).map(([title, value]): Mutation => [
      `body: ${title}`,
      { body: JSON.stringify(value) },
    ]),
    ['null body', { body: 'null' }],
    ['text/plain', { body: json, contentType: 'text/plain' }],
    ['invalid Content-Type', { body: json, contentType: 'application/;;=' }],
  ];
}

function mutateQuery(query: Record<string, unknown>): Mutation[] {
  return Object.entries(query).flatMap(([key, validValue]) => {
    const invalidValues: TitledValue[] = [
      ['repeated', [validValue, validValue]],
      ['only NUL', '\0'],
      ...listInvalidValues(validValue),
      ...(key === 'cursor' ? INVALID_CURSORS : []).map((cursor): TitledValue => [cursor, cursor]),
    ];
    return invalidValues.map(([title, value]): Mutation => [
      `query: ${key}: ${title}`,
      { query: { ...query, [key]: value } },
    ]);
  });
}

const UNREADABLE_BODIES: Mutation[] = [
  ['truncated JSON', { contentType: 'json', body: '{"name":' }],
  ['raw NUL', { contentType: 'json', body: '{"name":"\0"}' }],
  ['oversized JSON', { contentType: 'json', body: OVERSIZED_JSON }],
  ['unknown charset', { contentType: 'application/json; charset=utf-99', body: '{}' }],
  ['unknown encoding', { body: '{}', headers: { 'Content-Encoding': 'rot13' } }],
  ['invalid gzip', { body: '{}', headers: { 'Content-Encoding': 'gzip' } }],
  ['invalid Brotli', { body: '{}', headers: { 'Content-Encoding': 'br' } }],
  [
    'oversized after gzip',
    {
      contentType: 'json',
      body: gzipSync(OVERSIZED_JSON),
      headers: { 'Content-Encoding': 'gzip' },
    },
  ],
];

/** Lists the malformed variants of a valid request to `route`. */
export function listMutations(route: string, { query = {}, body }: RequestParts): Mutation[] {
  const invalidIds = route.includes(':id') ? INVALID_IDS : [];
  return [
    ...UNREADABLE_BODIES,
    ...invalidIds.map((id): Mutation => [`id: ${id.slice(0, 36)}`, { id }]),
    ...mutateQuery(query),
    ...(isPlainObject(body) ? mutateJsonBody(body) : []),
  ];
}
