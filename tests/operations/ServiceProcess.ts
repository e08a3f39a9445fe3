import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 180_000;

/** A child process with a temporary directory of its own. */
export class ServiceProcess {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'dosseh-service-'));
  /** Standard output and standard error since the last start. */
  output = '';
  private child;
  private exitCode;

  spawnProcess(program, args, env = process.env) {
    this.output = '';
    const child = spawn(program, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (this.output += data));
    child.once('error', (error) => (this.output += error.message));
    this.exitCode = new Promise((resolve) => child.once('close', resolve));
    this.child = child;
  }

  /** Polls `condition`, and rejects with the output if the process exits first. */
  async waitUntil(condition) {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await condition())) {
      if (this.child.exitCode !== null || this.child.signalCode !== null || Date.now() > deadline) {
        await this.stopProcess();
        throw new Error(`${this.child.spawnfile} exited or timed out:\n${this.output}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  waitForOutput(pattern) {
    return this.waitUntil(() => pattern.test(this.output));
  }

  /** Resolves with the exit code. */
  stopProcess(signal = 'SIGKILL') {
    this.child?.kill(signal);
    return this.exitCode;
  }

  async close() {
    await this.stopProcess();
    rmSync(this.directory, { recursive: true, force: true });
  }
}
