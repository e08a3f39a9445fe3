import { DAY_MS, RESOURCE_NAMES } from '@dosseh/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runWithConnection } from '../../server/src/database/mysqlDatabase';
import { SqlClient } from '../../server/src/database/sqlClient';
import { runJobs } from '../../server/src/maintenance/jobRunner';
import { MAINTENANCE_JOBS } from '../../server/src/maintenance/maintenanceJobs';
import { createAccessOffice } from '../access/accessOffice';
import { createRecord } from '../access/recordRows';
import { ROWS } from '../access/routeRows';
import { prepareRequest } from '../support/routeRequests';
import { startTestServer } from '../support/testServer';
import { insertFillerRows } from './fillerRows';
import { captureStatements } from './statementCapture';

const SETUP_TIMEOUT_MS = 180_000;

/** The hourly jobs scan these for expired rows and for the list of offices. None holds case data. */
const JOB_SCANNED_TABLES = [
  'attemptCounters',
  'fileDeletions',
  'offices',
  'portalSessions',
  'profiles',
  'sessions',
  'verificationCodes',
];

/** The indexes that may span offices: sign-in starts without an office, and the purge looks for due offices. */
const CROSS_OFFICE_INDEXES = [
  'membersByMobile',
  'portalCodesByHash',
  'portalSessionsById',
  'deletionsByTime',
];

const server = await startTestServer();
afterAll(server.close);

async function callEveryRoute() {
  const sharedOffice = await createAccessOffice(server);
  for (const [route, row] of Object.entries(ROWS)) {
    const office = row.isDestructive ? await createAccessOffice(server) : sharedOffice;
    const sendRequest = await prepareRequest(route, row, office);
    await sendRequest();
  }
}

async function runEveryJob() {
  const office = await createAccessOffice(server);
  for (const resource of RESOURCE_NAMES)
    await office.owner.deleteRecord(resource, await createRecord(office, resource));
  server.clock.advanceTime(365 * DAY_MS);
  await runJobs(server.context, MAINTENANCE_JOBS);
  server.clock.setTime(Date.now());
}

/** Returns the indexes whose first column is `officeId`. */
function listOfficeIndexes(sql) {
  return sql.selectRows(
    `SELECT table_name AS tableName, index_name AS indexName FROM information_schema.statistics
     WHERE table_schema = DATABASE() AND seq_in_index = 1 AND column_name = 'officeId'`,
  );
}

/** Returns one row of EXPLAIN for each table that a statement reads. */
async function explainStatements(sql, statements) {
  const accesses = [];
  for (const { template, statement } of statements) {
    const rows = await sql.selectRows(`EXPLAIN ${statement}`);
    const tableRows = rows.filter(({ table }) => table !== null && !table.startsWith('<'));
    accesses.push(...tableRows.map(({ table, type, key }) => ({ table, type, key, template })));
  }
  return accesses;
}

let accesses;
let officeIndexes;
let officeTables;

beforeAll(async () => {
  // The jobs run first, because they delete rows, and EXPLAIN gives no plan for a lookup of a missing row.
  const jobStatements = await captureStatements(runEveryJob);
  const routeStatements = await captureStatements(callEveryRoute);
  await runWithConnection(server.databaseUrl, async (connection) => {
    const sql = new SqlClient(connection);
    await insertFillerRows(sql);
    officeIndexes = await listOfficeIndexes(sql);
    officeTables = officeIndexes
      .filter(({ indexName }) => indexName === 'PRIMARY')
      .map(({ tableName }) => tableName);
    const jobAccesses = await explainStatements(sql, jobStatements);
    accesses = [
      ...(await explainStatements(sql, routeStatements)),
      ...jobAccesses.filter(({ table }) => !JOB_SCANNED_TABLES.includes(table)),
    ];
  });
}, SETUP_TIMEOUT_MS);

function listOfficeAccesses() {
  return accesses.filter(
    ({ table, key }) => officeTables.includes(table) && !CROSS_OFFICE_INDEXES.includes(key),
  );
}

it('the captured statements read the table of every resource', () => {
  expect(RESOURCE_NAMES.filter((name) => !accesses.some(({ table }) => table === name))).toEqual([]);
});

it('no statement scans a whole table or index', () => {
  expect(accesses.filter(({ type }) => type === 'ALL' || type === 'index')).toEqual([]);
});

it("every read of an office's table names one office", () => {
  expect(listOfficeAccesses().filter(({ template }) => !/officeId`? = /.test(template))).toEqual([]);
});

it("every read of an office's table uses an index that starts with officeId", () => {
  const usesOfficeIndex = ({ table, key }) =>
    officeIndexes.some(({ tableName, indexName }) => tableName === table && indexName === key);
  expect(listOfficeAccesses().filter((access) => !usesOfficeIndex(access))).toEqual([]);
});
