import { randomInt } from 'node:crypto';
import { insertMember, insertOffice, signInMember } from '../../dev/seed/officeFixtures';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { startDevServer } from '../../dev/server/devServer';
import { runWithConnection } from '../../server/src/database/mysqlDatabase';
import { createLogger } from '../../server/src/logging';
import { runOfficeTransaction } from '../../server/src/records/officeTransaction';
import { ApiCaller } from './ApiCaller';
import { openTestDatabase } from './testDatabase';

export function createMobile() {
  return `+2011${randomInt(10_000_000, 99_999_999)}`;
}

/** Starts the real API with stand-in gateways, which the result exposes by name (`clock`, `whatsApp`, …). */
export async function startTestServer(databaseKind = 'mysql', dependencies = {}) {
  return startServerOnDatabase(await openTestDatabase(databaseKind), dependencies);
}

/** Like `startTestServer`, on a database that is already open. */
export async function startServerOnDatabase(
  { database, databaseUrl, close: closeDatabase },
  dependencies = {},
) {
  const logLines = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const { url, context, standIns, close } = await startDevServer({ database, logger, ...dependencies });

  /** Returns an `ApiCaller` that also has the member's properties and the `session` that the app stores. */
  async function addMember({ officeId }, role, details = {}) {
    const member = await insertMember(context, officeId, {
      ...TEST_LOGINS[role],
      mobile: createMobile(),
      ...details,
    });
    const session = await signInMember(context, member);
    return Object.assign(server.createCaller(session.token), member, { session });
  }

  const server = {
    ...standIns,
    url,
    context,
    databaseUrl,
    logLines,
    addMember,
    createCaller: (token = null) => new ApiCaller(server, token),
    /** Returns the owner of a new, empty office. */
    createOwner: async () =>
      addMember({ officeId: await insertOffice(context, 'مكتب الميزان للمحاماة') }, 'owner'),
    updateOffice: ({ officeId }, values) =>
      runOfficeTransaction(context, officeId, async (transaction) => {
        Object.assign(transaction.office, values);
        transaction.markDetailsChanged();
      }),
    runSql: (sql, values = []) =>
      runWithConnection(databaseUrl, async (connection) => (await connection.query(sql, [...values]))[0]),
    close: () => close().then(closeDatabase),
  };
  return server;
}
