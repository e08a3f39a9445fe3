import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeFields } from './merge';

const SERVER_TIME = 1000;

function createNameChange(timestamp) {
  return { fields: { name: `name at ${timestamp}` }, fieldTimestamps: { name: timestamp } };
}

describe('mergeFields', () => {
  it('decides each field on its own timestamp', () => {
    const change = { fields: { name: 'a', address: 'b' }, fieldTimestamps: { name: 5, address: 5 } };
    expect(mergeFields({ name: 9, address: 1 }, change, SERVER_TIME).appliedFields).toEqual({ address: 'b' });
  });

  it('gives a tie to the later arrival', () => {
    expect(mergeFields({ name: 5 }, createNameChange(5), SERVER_TIME).appliedFields).toHaveProperty('name');
  });

  it('clamps a future timestamp to the server time', () => {
    expect(mergeFields({}, createNameChange(9999), SERVER_TIME).fieldTimestamps).toEqual({
      name: SERVER_TIME,
    });
  });

  it('keeps the latest value in any arrival order', () => {
    const timestampLists = fc.uniqueArray(fc.nat(SERVER_TIME), { minLength: 1 });
    const property = fc.property(timestampLists, (timestamps) => {
      const record = {};
      let storedTimestamps = {};
      for (const timestamp of timestamps) {
        const result = mergeFields(storedTimestamps, createNameChange(timestamp), SERVER_TIME);
        Object.assign(record, result.appliedFields);
        storedTimestamps = result.fieldTimestamps;
      }
      expect(record).toEqual(createNameChange(Math.max(...timestamps)).fields);
    });
    fc.assert(property, { seed: 1 });
  });
});
