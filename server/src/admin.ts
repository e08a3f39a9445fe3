import { Command } from 'commander';
import { runCommand } from './command';
import { migrateDatabase } from './database/migrations';
import { databaseEnvironmentSchema, readEnvironment } from './environment';

const program = new Command('admin').description("The operator's commands for a Dosseh server");

program
  .command('migrate')
  .description('apply the pending migrations to the database at DATABASE_URL')
  .action(async () => {
    const migrationCount = await migrateDatabase(readEnvironment(databaseEnvironmentSchema).DATABASE_URL);
    console.log(`Migrations applied: ${migrationCount}`);
  });

runCommand(() => program.parseAsync());
