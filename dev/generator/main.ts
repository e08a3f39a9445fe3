import { toLocalMobile } from '@dosseh/domain';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../../server/src/command';
import { connectMysqlDatabase } from '../../server/src/database/mysqlDatabase';
import { createLogger } from '../../server/src/logging';
import { TEST_PASSWORD } from '../seed/testLogins';
import { createMigratedDatabase, getDatabaseUrl } from '../server/databaseSetup';
import { startDevServer } from '../server/devServer';
import { insertLargeOffice } from './largeOffice';

const optionsSchema = z.object({
  seed: z.coerce.number().default(1),
  scale: z.coerce.number().positive().default(1),
});

runCommand(async () => {
  const { values } = parseArgs({ options: { seed: { type: 'string' }, scale: { type: 'string' } } });
  await createMigratedDatabase(getDatabaseUrl());
  const database = await connectMysqlDatabase(getDatabaseUrl());
  const server = await startDevServer({ database, logger: createLogger() });
  const { owner } = await insertLargeOffice(server.context, optionsSchema.parse(values));
  console.log(`Sign in as ${toLocalMobile(owner.mobile)} with the password ${TEST_PASSWORD}`);
  await server.close();
  await database.close();
});
