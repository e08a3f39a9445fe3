import { getDefinition, RESOURCE_NAMES } from '@dosseh/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { z } from 'zod';
import { splitIntoBatches } from '../../server/src/iteration';
import { createAccessOffice } from '../access/accessOffice';
import { createRecord, RESOURCES } from '../access/recordRows';
import { startTestServer } from '../support/testServer';
import { anyJsonValue, EDGE_JSON_VALUES, replaceInJson, RUN_PARAMETERS } from './arbitraries';
import { sendRawRequest } from './requestMutations';

const VALUES_PER_PUSH = 12;
const UNDECLARED_FIELDS = ['__proto__', 'constructor', 'deletedAt'].map((field) => [field, z.unknown()]);

const server = await startTestServer();
afterAll(server.close);

/** Returns the extreme values that `fieldSchema` allows, which its column must be able to hold. */
function listBoundaryValues(fieldSchema) {
  const jsonSchema = z.toJSONSchema(fieldSchema);
  return (jsonSchema.anyOf ?? [jsonSchema])
    .flatMap(({ minimum, maximum, maxLength = 0, enum: options = [] }) => [
      ...[minimum, maximum].filter((bound) => bound !== undefined),
      ...options,
      ...['ﷺ', '😀', '\0'].map((character) => character.repeat(maxLength)),
    ])
    .map((value) => JSON.stringify(value));
}

/** Writes each of `jsonValues` to `field`, in a new record and in the record `id`, and returns the results. */
async function pushValues({ owner }, { resource, id, validFields }, field, jsonValues) {
  const changes = jsonValues.flatMap((json) =>
    [owner.createChange(resource, randomUUID(), validFields), owner.createChange(resource, id, {})].map(
      (change) => replaceInJson(change, ['fields', field], json),
    ),
  );
  const route = { method: 'post', path: '/sync/push' };
  const { status, text } = await sendRawRequest(owner, route, { bytes: `{"changes":[${changes}]}` });
  expect(status, `${field}: ${server.logLines.slice(-2)}`).toBe(200);
  return JSON.parse(text).results.map((result, index) => ({
    ...result,
    field,
    json: jsonValues[Math.floor(index / 2)].slice(0, 50),
  }));
}

it.each(RESOURCE_NAMES)(
  'a value in any field of %s is refused by validation, or is stored and breaks no read',
  { timeout: 12_000 * RUN_PARAMETERS.numRuns },
  async (resource) => {
    const office = await createAccessOffice(server);
    const [, createFields] = RESOURCES[resource];
    const target = {
      resource,
      id: await createRecord(office, resource),
      validFields: await createFields(office),
    };
    const fields = [...Object.entries(getDefinition(resource).schema.shape), ...UNDECLARED_FIELDS];

    const results = [];
    for (const [index, [field, fieldSchema]] of fields.entries()) {
      const generatedValues = fc.sample(anyJsonValue, {
        ...RUN_PARAMETERS,
        seed: RUN_PARAMETERS.seed + index,
      });
      const values = new Set([...listBoundaryValues(fieldSchema), ...EDGE_JSON_VALUES, ...generatedValues]);
      for (const batch of splitIntoBatches([...values], VALUES_PER_PUSH))
        results.push(...(await pushValues(office, target, field, batch)));
    }
    expect(results.filter(({ code }) => code === 'change_not_storable')).toEqual([]);
    expect(results.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 422]));

    const previewPath = `/clients/${office.clientId}/portal-preview`;
    for (const path of [`/${resource}?limit=1000`, '/sync/pull', '/exports/archive', previewPath])
      expect((await office.owner.sendRequest('GET', path)).status, path).toBe(200);
  },
);
