import { writeFileSync } from 'node:fs';
import { findFreePort } from '../../dev/freePort';
import { ServiceProcess } from './ServiceProcess';

/** A harmless text, and the only signature in the service's database. */
export const MARKER = 'dosseh-malware-scan-marker';

/** The values that docs/operations.md gives for clamd.conf. */
const DOCUMENTED_OPTIONS = {
  StreamMaxLength: '51M',
  MaxFileSize: '400M',
  MaxScanSize: '400M',
  PCREMaxFileSize: '51M',
  MaxScanTime: 40_000,
  AlertExceedsMax: 'yes',
};

export class ClamdService extends ServiceProcess {
  port;

  constructor(readonly options = {}) {
    super();
  }

  get tcpUrl() {
    return `tcp://127.0.0.1:${this.port}`;
  }

  get unixUrl() {
    return `unix://${this.directory}/clamd.sock`;
  }

  async start() {
    this.port ??= await findFreePort();
    const options = {
      Foreground: 'yes',
      DatabaseDirectory: this.directory,
      TemporaryDirectory: this.directory,
      LocalSocket: `${this.directory}/clamd.sock`,
      TCPAddr: '127.0.0.1',
      TCPSocket: this.port,
      ...DOCUMENTED_OPTIONS,
      ...this.options,
    };
    const lines = Object.entries(options).map((option) => `${option.join(' ')}\n`);
    writeFileSync(`${this.directory}/clamd.conf`, lines.join(''));
    writeFileSync(
      `${this.directory}/marker.ndb`,
      `Dosseh.Marker:0:*:${Buffer.from(MARKER).toString('hex')}\n`,
    );
    this.spawnProcess('clamd', [`--config-file=${this.directory}/clamd.conf`]);
    await this.waitForOutput(/Self checking every/);
  }
}
