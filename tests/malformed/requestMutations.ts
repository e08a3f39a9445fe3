// A request has the parts of a row in tests/access. A mutation takes one and returns the parts that it replaces.
import fc from 'fast-check';
import { anyHeaderValue, anyJsonValue, anyText, anyUrlComponent, replaceInJson } from './arbitraries';

const HEADER_NAMES = ['Authorization', 'Content-Type', 'Content-Encoding', 'X-Forwarded-For', 'X-Request-Id'];
const FILE_SIGNATURES = [
  '',
  '%PDF-',
  'PK\x03\x04',
  '\xff\xd8\xff',
  '\x89PNG\r\n\x1a\n',
  '\xff\xfe',
  'name\n',
];

function pickItem(generate, items) {
  return items[generateValue(generate, fc.nat(items.length - 1))];
}

function generateValue(generate, arbitrary) {
  return generate(() => fc.noBias(arbitrary));
}

/** Returns the key path of `value` itself, of each nested value, and of a `__proto__` key in each object. */
function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [[]];
  const nestedPaths = Object.entries(value).flatMap(([key, member]) =>
    listKeyPaths(member).map((path) => [key, ...path]),
  );
  return [[], ['__proto__'], ...nestedPaths];
}

function listSchemaKeys(schema) {
  return Object.keys(schema.shape ?? {});
}

async function encodeBody(body) {
  if (!(body instanceof FormData))
    return { bytes: Buffer.from(JSON.stringify(body)), contentType: 'application/json' };
  const response = new Response(body);
  return {
    bytes: Buffer.from(await response.arrayBuffer()),
    contentType: response.headers.get('Content-Type'),
  };
}

function replaceFormParts(form, parts) {
  const { file, ...fields } = { ...Object.fromEntries(form), ...parts };
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...fields, file })) body.append(name, value);
  return { body };
}

function replaceHeader(generate, { headers }) {
  const name = pickItem(generate, [...HEADER_NAMES, ...Object.keys(headers ?? {})]);
  return { headers: { ...headers, [name]: generateValue(generate, anyHeaderValue) } };
}

function replacePathParameter(generate) {
  return { id: generateValue(generate, anyUrlComponent) };
}

function replaceQueryParameter(generate, { query }, route) {
  const name = pickItem(generate, listSchemaKeys(route.query));
  const otherParameters = new URLSearchParams(query);
  otherParameters.delete(name);
  const key = pickItem(generate, [name, name, name, `${name}=1&${name}`, `${name}[__proto__]`]);
  return { queryString: `${otherParameters}&${key}=${generateValue(generate, anyUrlComponent)}` };
}

function replaceJsonValue(generate, { body }, route) {
  const path = pickItem(generate, [...listKeyPaths(body), ...listSchemaKeys(route.body).map((key) => [key])]);
  return { bytes: replaceInJson(body, path, generateValue(generate, anyJsonValue)) };
}

function replaceFormField(generate, { body }, route) {
  const name = pickItem(generate, [...listSchemaKeys(route.multipartBody), '__proto__']);
  return replaceFormParts(body, { [name]: generateValue(generate, fc.oneof(anyText, anyJsonValue)) });
}

function replaceFileName(generate, { body }) {
  return replaceFormParts(body, { file: new File([body.get('file')], generateValue(generate, anyText)) });
}

function replaceFileContent(generate, { body }) {
  const signature = Buffer.from(pickItem(generate, FILE_SIGNATURES), 'latin1');
  const content = generateValue(generate, fc.uint8Array({ maxLength: 200, size: 'max' }));
  return replaceFormParts(body, { file: new File([signature, content], 'file') });
}

/** Truncates the encoded body, or replaces a range of its bytes. */
async function corruptBody(generate, { body }) {
  const { bytes, contentType } = await encodeBody(body);
  const startIndex = generateValue(generate, fc.nat(bytes.length - 1));
  const endIndex = startIndex + pickItem(generate, [0, 1, 20, bytes.length]);
  const insertedBytes = generateValue(generate, fc.uint8Array({ maxLength: 3 }));
  return {
    bytes: Buffer.concat([bytes.subarray(0, startIndex), insertedBytes, bytes.subarray(endIndex)]),
    contentType,
  };
}

/** Returns `request` with one generated defect. `generate` is a value of `fc.gen()`. */
export async function mutateRequest(generate, request, route) {
  const mutate = pickItem(generate, [
    replaceHeader,
    ...(route.params ? [replacePathParameter] : []),
    ...(route.query ? [replaceQueryParameter] : []),
    ...(route.body ? [replaceJsonValue, replaceJsonValue, replaceJsonValue, corruptBody] : []),
    ...(route.multipartBody ? [replaceFormField, replaceFileName, replaceFileContent, corruptBody] : []),
  ]);
  return { ...request, ...(await mutate(generate, request, route)) };
}

/** Unlike `ApiCaller.sendRequest`, sends `id`, `queryString` and `bytes` without encoding them. */
export async function sendRawRequest({ server, token }, { method, path }, request) {
  const { id, query, queryString = new URLSearchParams(query), body, headers } = request;
  const { bytes, contentType = 'application/json' } = { ...(body && (await encodeBody(body))), ...request };
  const response = await fetch(`${server.url}${path.replace(/:\w+/, () => id)}?${queryString}`, {
    method: method.toUpperCase(),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': contentType, ...headers },
    body: bytes,
  });
  return { status: response.status, text: await response.text() };
}
