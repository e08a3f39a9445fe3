// Runs the server's tests against a temporary MySQL server. Arguments replace the default test filters.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from '../../server/src/command';
import { DatabaseService, runSql } from './services';

const DEFAULT_FILTERS = [
  'server/',
  'tests/access/',
  'tests/malformed/fields',
  'tests/formats/',
  'tests/queries/',
];

runCommand(async () => {
  const mysql = new DatabaseService();
  try {
    await mysql.start();
    // Each test file creates a schema, and none of these tests restarts the server.
    await runSql(mysql.rootUrl, 'SET GLOBAL innodb_flush_log_at_trx_commit = 0, sync_binlog = 0');
    const filters = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_FILTERS;
    const env = { ...process.env, DATABASE_URL: `${mysql.rootUrl}dosseh` };
    const [exitCode] = await once(spawn('vitest', ['run', ...filters], { env, stdio: 'inherit' }), 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await mysql.close();
  }
});
