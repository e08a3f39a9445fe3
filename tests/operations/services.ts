import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { findFreePort } from '../../dev/freePort';
import { runWithConnection } from '../../server/src/database/mysqlDatabase';
import { createS3Client, S3BlobStore } from '../../server/src/gateways/s3BlobStore';
import { ServiceProcess } from './ServiceProcess';

const DATABASE_PROGRAMS = {
  MySQL: { server: 'mysqld', initializer: 'mysqld', initializerOption: '--initialize-insecure' },
  MariaDB: {
    server: 'mariadbd',
    initializer: 'mariadb-install-db',
    initializerOption: '--auth-root-authentication-method=normal',
  },
};

export function runSql(databaseUrl, sql, values = []) {
  return runWithConnection(databaseUrl, async (connection) => (await connection.query(sql, values))[0]);
}

export class DatabaseService extends ServiceProcess {
  port;

  constructor(readonly product = 'MySQL') {
    super();
  }

  get rootUrl() {
    return `mysql://root@127.0.0.1:${this.port}/`;
  }

  async start() {
    const { server, initializer, initializerOption } = DATABASE_PROGRAMS[this.product];
    const options = [
      '--no-defaults',
      `--user=${userInfo().username}`,
      `--datadir=${this.directory}/data`,
      `--tmpdir=${this.directory}`,
    ];
    if (this.port === undefined) await promisify(execFile)(initializer, [...options, initializerOption]);
    this.port ??= await findFreePort();
    this.spawnProcess(server, [
      ...options,
      '--bind-address=127.0.0.1',
      `--port=${this.port}`,
      `--socket=${this.directory}/server.sock`,
      `--pid-file=${this.directory}/server.pid`,
      '--loose-mysqlx=OFF',
    ]);
    await this.waitForOutput(/ready for connections/);
  }

  /** Returns the URL of a new, empty database, for a user with rights on that database alone. */
  async createDatabase() {
    const name = `dosseh${randomBytes(4).toString('hex')}`;
    const password = 'p@ss word/#1';
    await runSql(
      this.rootUrl,
      "CREATE DATABASE ??; CREATE USER ?@'localhost' IDENTIFIED BY ?; GRANT ALL ON ??.* TO ?@'localhost'",
      [name, name, password, name, name],
    );
    return `mysql://${name}:${encodeURIComponent(password)}@127.0.0.1:${this.port}/${name}`;
  }
}

export class RedisService extends ServiceProcess {
  port;

  get settings() {
    return { REDIS_URL: `redis://127.0.0.1:${this.port}` };
  }

  async start() {
    this.port ??= await findFreePort();
    this.spawnProcess('redis-server', [
      '--bind',
      '127.0.0.1',
      '--port',
      this.port,
      '--save',
      '',
      '--dir',
      this.directory,
    ]);
    await this.waitForOutput(/Ready to accept connections/);
  }
}

const S3_CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };

export class SeaweedService extends ServiceProcess {
  endpoint;
  client;

  async start() {
    const options = {
      dir: this.directory,
      ip: '127.0.0.1',
      'ip.bind': '127.0.0.1',
      'master.telemetry': false,
      'master.electionTimeout': '1s',
      'master.volumeSizeLimitMB': 64,
      'volume.max': 100,
      'volume.minFreeSpace': 0,
      'filer.localSocket': `${this.directory}/filer.sock`,
      s3: true,
      's3.config': `${this.directory}/s3.json`,
      's3.localSocket': `${this.directory}/s3.sock`,
      's3.port.iceberg': 0,
    };
    for (const component of ['master', 'volume', 'filer', 's3']) {
      options[`${component}.port`] = await findFreePort();
      options[`${component}.port.grpc`] = await findFreePort();
    }
    const identity = { name: 'test', credentials: [S3_CREDENTIALS], actions: ['Admin'] };
    writeFileSync(options['s3.config'], JSON.stringify({ identities: [identity] }));
    this.spawnProcess('weed', [
      'server',
      ...Object.entries(options).map(([name, value]) => `-${name}=${value}`),
    ]);
    await this.waitForOutput(/Start Seaweed S3 API Server/);
    this.endpoint = `http://127.0.0.1:${options['s3.port']}`;
    this.client = createS3Client({
      endpoint: this.endpoint,
      region: 'us-east-1',
      accessKeyId: S3_CREDENTIALS.accessKey,
      secretAccessKey: S3_CREDENTIALS.secretKey,
    });
  }

  /** Resolves once the bucket accepts writes, which needs a volume server that has joined the master. */
  async createBucket(bucket) {
    await this.client.send(new CreateBucketCommand({ Bucket: bucket }));
    const blobStore = new S3BlobStore(this.client, bucket);
    await this.waitUntil(() =>
      blobStore.writeBlob('ready', Readable.from([randomBytes(8)])).then(
        () => true,
        () => false,
      ),
    );
    await blobStore.deleteBlob('ready');
    const settings = {
      FILE_STORAGE_URL: `s3://${bucket}`,
      S3_ENDPOINT: this.endpoint,
      S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKey,
      S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretKey,
    };
    return { blobStore, settings };
  }
}
