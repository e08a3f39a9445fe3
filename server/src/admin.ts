import { dateField, idField, mobileField, systemClock, toWesternDigits } from '@dosseh/domain';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { endUserSessions } from './accounts/sessionRevocationService';
import { addBackupCommands } from './backups/backupCommands';
import { runCommand } from './command';
import type { Database } from './database/database';
import { migrateDatabase, requireCurrentSchema } from './database/migrations';
import { connectMysqlDatabase } from './database/mysqlDatabase';
import { databaseEnvironmentSchema, readEnvironment } from './environment';
import { setSubscription } from './offices/subscriptionService';

const OFFICE_COLUMNS = ['officeId', 'subscriptionUntil', 'ownerMobile', 'name'] as const;

function readDatabaseUrl(): string {
  return readEnvironment(databaseEnvironmentSchema).DATABASE_URL;
}

async function runWithDatabase<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
  await requireCurrentSchema(readDatabaseUrl());
  const database = await connectMysqlDatabase(readDatabaseUrl());
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

function createOptionParser(schema: z.ZodType<string>, errorMessage: string): (text: string) => string {
  return (text) => {
    const result = schema.safeParse(toWesternDigits(text.trim()));
    if (!result.success) throw new InvalidArgumentError(errorMessage);
    return result.data;
  };
}

/** Replaces control characters, so that an office's name cannot add a row or a terminal escape sequence. */
function printRow(values: readonly string[]): void {
  console.log(values.map((value) => value.replace(/\p{Cc}/gu, ' ')).join('\t'));
}

const program = new Command('admin').description("The operator's commands for a Dosseh server");

program
  .command('migrate')
  .description('apply the pending migrations to the database at DATABASE_URL')
  .action(async () => {
    console.log(`Migrations applied: ${await migrateDatabase(readDatabaseUrl())}`);
  });

program
  .command('list-offices')
  .description('print the offices as tab-separated rows, earliest end of subscription first')
  .action(async () => {
    const offices = await runWithDatabase((database) => database.offices.listSummaries());
    printRow(OFFICE_COLUMNS);
    for (const office of offices) printRow(OFFICE_COLUMNS.map((column) => office[column]));
  });

program
  .command('set-subscription')
  .description("set the last day of an office's subscription")
  .requiredOption(
    '--office-id <id>',
    'an id that list-offices prints',
    createOptionParser(idField, 'Expected a UUID.'),
  )
  .requiredOption(
    '--until <date>',
    'the last day, in Cairo, on which the office can edit',
    createOptionParser(dateField, 'Expected an existing date as YYYY-MM-DD.'),
  )
  .action(async ({ officeId, until }: { officeId: string; until: string }) => {
    await runWithDatabase((database) => setSubscription({ database, clock: systemClock }, officeId, until));
    console.log(`Office ${officeId} is subscribed until ${until}`);
  });

program
  .command('end-sessions')
  .description('sign a user out on every device')
  .requiredOption(
    '--mobile <number>',
    "the user's mobile number",
    createOptionParser(mobileField, 'Expected an Egyptian mobile number.'),
  )
  .action(async ({ mobile }: { mobile: string }) => {
    await runWithDatabase((database) => endUserSessions(database, mobile));
    console.log(`The sessions of ${mobile} have ended`);
  });

addBackupCommands(program);

runCommand(() => program.parseAsync());
