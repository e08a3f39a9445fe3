import { systemClock } from '@dosseh/domain';
import { Option, type Command } from 'commander';
import { OperatorError } from '../command';
import { backupEnvironmentSchema, readEnvironment } from '../environment';
import { readManifest, type BackupReport } from './backupDirectory';
import { createBackup, type BackupOptions } from './createBackup';
import { restoreBackup } from './restoreBackup';
import { readRevocationLog, type RevocationLog } from './revocationReplay';

const MISSING_FILES_EXIT_CODE = 2;

interface RestoreOptions {
  directory: string;
  log?: string[];
  withoutLog?: true;
}

function reportMissingFiles({ missingKeys }: BackupReport): void {
  for (const key of missingKeys) console.error(`Missing or damaged file: ${key}`);
  if (missingKeys.length > 0) process.exitCode = MISSING_FILES_EXIT_CODE;
}

function formatRevivalWarning(startedAt: string): string {
  return (
    `Without the server's log, a restore gives back all access that was revoked after ${startedAt}: removed ` +
    "members, erased devices, former passwords and permissions, clients' access codes and shared documents."
  );
}

function reportRevocations({ firstTime, lastTime, revocations }: RevocationLog): void {
  const [first, last] = [firstTime, lastTime].map((time) => new Date(time).toISOString());
  console.log(`Revocations found in the log: ${revocations.length}`);
  console.log(
    `The log covers ${first} to ${last}. Access revoked since the backup and outside this period is back.`,
  );
  const followUps = revocations.flatMap(({ ids: { officeId, uid }, action: { followUp } }) =>
    followUp === undefined ? [] : `Office ${officeId || '-'}, user ${uid}: ${followUp}`,
  );
  for (const line of new Set(followUps)) console.log(line);
}

async function runBackup(options: BackupOptions): Promise<void> {
  const report = await createBackup(readEnvironment(backupEnvironmentSchema), systemClock, options);
  console.log(
    `Backup of ${report.manifest.startedAt} written to ${options.directory}. Files: ${report.fileCount}`,
  );
  reportMissingFiles(report);
}

async function runRestore({ directory, log: logPaths, withoutLog }: RestoreOptions): Promise<void> {
  const environment = readEnvironment(backupEnvironmentSchema);
  const { startedAt } = await readManifest(directory);
  if (logPaths === undefined && !withoutLog)
    throw new OperatorError(
      `${formatRevivalWarning(startedAt)}\nPass --log <file...>, or else --without-log.`,
    );
  const log = logPaths && (await readRevocationLog(logPaths, Date.parse(startedAt)));
  const report = await restoreBackup(environment, systemClock, directory, log?.revocations ?? []);
  console.log(`Backup of ${startedAt} restored. Files: ${report.fileCount}`);
  if (log === undefined) console.log(formatRevivalWarning(startedAt));
  else reportRevocations(log);
  console.log('Repeat each set-subscription and end-sessions command that you ran after the backup.');
  reportMissingFiles(report);
}

export function addBackupCommands(program: Command): void {
  program
    .command('create-backup')
    .description('write an encrypted, consistent copy of the database and the files while the server runs')
    .requiredOption('--directory <path>', 'a new or empty directory')
    .option('--link-from <path>', 'an earlier backup on the same file system, whose files are hard-linked')
    .action(runBackup);

  program
    .command('restore-backup')
    .description('load a backup into an empty database while the server is stopped')
    .requiredOption('--directory <path>', 'a directory that create-backup wrote')
    .option('--log <file...>', "every instance's log since the backup, from which revocations are repeated")
    .addOption(new Option('--without-log', 'give back the access revoked since the backup').conflicts('log'))
    .action(runRestore);
}
