import type { Connection, RowDataPacket } from 'mysql2/promise';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { OperatorError } from '../command';

export interface DatabaseTool {
  program: string;
  options: readonly string[];
}

const DUMP_OPTIONS = ['--single-transaction', '--quick', '--no-tablespaces'];

/** MySQL and MariaDB each need their own dump program and client. */
export async function selectTools(connection: Connection): Promise<Record<'dump' | 'client', DatabaseTool>> {
  const [[row]] = await connection.query<RowDataPacket[]>('SELECT VERSION() AS version');
  return String(row?.version).includes('MariaDB')
    ? {
        dump: { program: 'mariadb-dump', options: DUMP_OPTIONS },
        client: { program: 'mariadb', options: [] },
      }
    : {
        dump: { program: 'mysqldump', options: [...DUMP_OPTIONS, '--set-gtid-purged=OFF'] },
        client: { program: 'mysql', options: [] },
      };
}

function listConnectionArguments({ hostname, port, username, pathname, searchParams }: URL): string[] {
  const socketPath = searchParams.get('socketPath');
  const address =
    socketPath === null
      ? ['--protocol=tcp', `--host=${hostname.replace(/[[\]]/g, '')}`, `--port=${port || '3306'}`]
      : [`--socket=${socketPath}`];
  return [
    ...address,
    `--user=${decodeURIComponent(username)}`,
    '--default-character-set=utf8mb4',
    decodeURIComponent(pathname.slice(1)),
  ];
}

/** Runs `tool` on the database while `transfer` feeds or reads it. The tool's messages go to standard error. */
export async function runDatabaseTool(
  { program, options }: DatabaseTool,
  databaseUrl: string,
  transfer: (streams: { stdin: Writable; stdout: Readable }) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const child = spawn(program, [...options, ...listConnectionArguments(url)], {
    // Every local user can read a process's arguments, but not its environment.
    env: { ...process.env, MYSQL_PWD: decodeURIComponent(url.password) },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot run ${program} (${error.code}): install the database's client programs`);
  });
  const [transferResult] = await Promise.allSettled([
    transfer(child).catch((error: unknown) => {
      child.kill('SIGKILL');
      throw error;
    }),
    once(child, 'exit'),
  ]);
  if (transferResult.status === 'rejected' && !child.exitCode) throw transferResult.reason;
  if (child.exitCode !== 0)
    throw new OperatorError(`${program} ended with status ${child.exitCode ?? child.signalCode}`);
}
