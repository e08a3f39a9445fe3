import { describe, expect, it } from 'vitest';
import { parseNewFields } from '../records';
import { decodeTable, encodeTable, recordTableSchema } from './recordTable';

const clients = ['أحمد', 'منى', 'أحمد', 'منى'].map((name, index) => ({
  id: String(index),
  createdAt: index,
  createdBy: 'owner',
  deletedAt: null,
  ...parseNewFields('clients', { name }),
}));

describe('a record table', () => {
  it.each([0, 1, 4])('returns the same %i records after a trip through JSON', (rowCount) => {
    const records = clients.slice(0, rowCount);
    const { columns } = recordTableSchema.parse(JSON.parse(JSON.stringify(encodeTable('clients', records))));
    expect(decodeTable('clients', columns)).toEqual(records);
  });

  it('stores a repeated value once', () => {
    expect(encodeTable('clients', clients).columns.name).toEqual({
      dictionary: ['أحمد', 'منى'],
      indexes: [0, 1, 0, 1],
    });
  });

  it('gives a missing column its default', () => {
    const { address, ...columns } = encodeTable('clients', clients).columns;
    expect(decodeTable('clients', columns)).toEqual(clients);
  });

  it.each([null, { id: 'text' }, { id: { dictionary: [] } }])('refuses the columns %j', (columns) => {
    expect(recordTableSchema.safeParse({ resource: 'clients', columns }).success).toBe(false);
  });
});
