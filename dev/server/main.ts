import { toLocalMobile } from '@dosseh/domain';
import { z } from 'zod';
import { runCommand } from '../../server/src/command';
import { connectMysqlDatabase } from '../../server/src/database/mysqlDatabase';
import { readEnvironment } from '../../server/src/environment';
import { createLogger } from '../../server/src/logging';
import { seedSampleOffice } from '../seed/sampleOffice';
import { PORTAL_LOGIN } from '../seed/seedPortal';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { createMigratedDatabase, getDatabaseUrl } from './databaseSetup';
import { openPersistentFileStorage } from './devFileStorage';
import { startDevServer } from './devServer';
import { runExpoServers } from './expoServers';

const environmentSchema = z.object({
  PORT: z.coerce.number().default(3000),
  LOG_LEVEL: z.string().default('warn'),
});

async function startDevelopment(): Promise<void> {
  const { PORT, LOG_LEVEL } = readEnvironment(environmentSchema);
  await createMigratedDatabase(getDatabaseUrl());
  const database = await connectMysqlDatabase(getDatabaseUrl());
  const logger = createLogger().child({}, { level: LOG_LEVEL });
  const fileStorage = openPersistentFileStorage();

  if ((await database.users.findByMobile(TEST_LOGINS.owner.mobile)) === undefined) {
    // A server of its own, so that the one on PORT answers only once the sample office is complete.
    const seedServer = await startDevServer({ database, fileStorage, logger });
    await seedSampleOffice(seedServer.context);
    await seedServer.close();
  }

  const { url, standIns } = await startDevServer({ database, fileStorage, logger, address: { port: PORT } });
  standIns.whatsApp.onSend = (mobile, code) =>
    console.log(`WhatsApp code for ${toLocalMobile(mobile)}: ${code}`);
  console.log(`\nTest logins, each with the password ${TEST_PASSWORD}:`);
  for (const { role, mobile } of Object.values(TEST_LOGINS))
    console.log(`  ${role.padEnd(10)} ${toLocalMobile(mobile)}`);
  console.log(
    `Client portal: ${toLocalMobile(PORTAL_LOGIN.mobile)} with the access code ${PORTAL_LOGIN.accessCode}`,
  );
  console.log(`\nAPI              ${url}`);
  if (process.argv.includes('--with-app')) await runExpoServers(PORT);
}

runCommand(startDevelopment);
