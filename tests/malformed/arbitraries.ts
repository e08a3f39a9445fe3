import fc from 'fast-check';

/** Set MALFORMED_RUN_COUNT and MALFORMED_SEED for a longer or another search. */
export const RUN_PARAMETERS = {
  numRuns: Number(process.env.MALFORMED_RUN_COUNT ?? 10),
  seed: Number(process.env.MALFORMED_SEED ?? 1),
  // A request changes the server's state, so a shrunk one would not reproduce the failure.
  endOnFailure: true,
};

const EDGE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'س\udfffس', '\uffff', '\u202e', '😀', 'قضية', 'a\r\nX-Header: 1'],
  ...["'", '\\', '?', '%', '__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', '1e999', '-1'],
  ...['0000-00-00', '2027-02-30', '9999-12-31', '1900-01-01', '2199-12-31', '24:00', '23:59', '23:59:59'],
  ...['9007199254740991', '9'.repeat(15), '9'.repeat(400), '00000000-0000-0000-0000-000000000000'],
];
const EDGE_INTEGERS = [0, -1, 2 ** 15, 2 ** 31, 2 ** 32, 8.64e15 + 1, 2 ** 53 - 1, 2 ** 63];
const NESTING_DEPTH = 20_000;

/** JSON source texts, since `JSON.stringify` cannot produce some of these values. */
export const EDGE_JSON_VALUES = [
  ...[...EDGE_TEXTS, ...EDGE_INTEGERS, null, true, [], {}, [null], ['\ud800'], ['\0']].map((value) =>
    JSON.stringify(value),
  ),
  ...['-0', '0.001', '1.5', '5e-324', '1e308', '1e999', '-1e999'],
  '{"__proto__":{"isPolluted":true}}',
  '{"constructor":{"prototype":{"isPolluted":true}}}',
  '{"toString":1,"valueOf":1,"length":1e9}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];

const repeatedText = fc
  .tuple(fc.constantFrom('a', 'س', 'ﷺ', '😀'), fc.constantFrom(100, 200, 201, 1000, 70_000))
  .map(([character, count]) => character.repeat(count));

export const anyText = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 3 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  { arbitrary: repeatedText, weight: 1 },
);

export const anyJsonValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_JSON_VALUES), weight: 3 },
  { arbitrary: anyText.map((text) => JSON.stringify(text)), weight: 1 },
  { arbitrary: fc.json({ stringUnit: 'binary' }), weight: 1 },
);

export const anyUrlComponent = fc.oneof(
  { arbitrary: anyText.map((text) => encodeURIComponent(text.slice(0, 1000).toWellFormed())), weight: 3 },
  { arbitrary: fc.constantFrom('%', '%zz', '%C0%80', '%ED%A0%80', '%FF'), weight: 1 },
);

/** Values that HTTP allows in a header. */
export const anyHeaderValue = fc.oneof(
  fc.constantFrom('gzip', 'br', 'Bearer a.b.c', 'Bearer e30.bnVsbA.', 'multipart/form-data', '\xff'),
  fc.constantFrom('utf-16', 'utf-7', 'x', '"').map((charset) => `application/json; charset=${charset}`),
  fc.constant('application/x-www-form-urlencoded'),
  fc.string(),
);

/** Returns `value` as JSON, with the source text `json` at the key path `path`. */
export function replaceInJson(value, [key, ...remainingPath], json) {
  if (key === undefined) return json;
  const members = new Map(Object.entries(value).map(([name, member]) => [name, JSON.stringify(member)]));
  members.set(key, replaceInJson(value[key], remainingPath, json));
  if (Array.isArray(value)) return `[${[...members.values()]}]`;
  const definedMembers = [...members].filter(([, source]) => source !== undefined);
  return `{${definedMembers.map(([name, source]) => `${JSON.stringify(name)}:${source}`)}}`;
}
