import { afterAll, expect, it } from 'vitest';
import { createImportFile } from '../../bench/transfer/importFiles';
import { importFile } from '../support/imports';
import { startTestServer } from '../support/testServer';
import { captureStatements } from './statementCapture';

const server = await startTestServer();
const { records } = server.context.database;
const owner = await server.createOwner();
await importFile(owner, await createImportFile('csv', 2000));
await server.runSql('ANALYZE TABLE clients, hearings');
afterAll(server.close);

it.each([
  ['hearings', 'caseId', 'officeId'],
  ['clients', 'mobile', 'clientsByMobile'],
  ['clients', 'nationalId', 'clientsByNationalId'],
])('a page of %s with several values of %s uses the index %s', async (resource, field, key) => {
  const rows = await records.listRecords(owner.officeId, resource, { limit: 50 });
  const query = { where: { [field]: rows.map((row) => row[field]) }, limit: 10 };
  const [{ statement }] = await captureStatements(() => records.listRecords(owner.officeId, resource, query));
  expect(await server.runSql(`EXPLAIN ${statement}`)).toMatchObject([{ key }]);
});
