import { systemClock } from '@dosseh/domain';
import axios from 'axios';
import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, onTestFailed, onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/freePort';
import { getAccount, signUpUser } from '../support/accountFixtures';
import { ApiCaller } from '../support/ApiCaller';
import { waitForExit } from '../support/serverProcess';
import { ServiceProcess } from './ServiceProcess';

const FAILURE_OUTPUT_LENGTH = 4000;

/** Runs `service` during the enclosing file or `describe`. */
export function setUpService(service) {
  beforeAll(() => service.start());
  afterAll(() => service.close());
  return service;
}

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

function createWhatsAppMock(lastMessagesByMobile) {
  return http.createServer(async (request, response) => {
    const { to, template } = await json(request);
    lastMessagesByMobile.set(to, { code: template.components[0].parameters[0].text });
    response.end(JSON.stringify({ messages: [{ id: randomUUID() }] }));
  });
}

// Callers and phones send the header that a proxy that terminates TLS would add.
export const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };
Object.assign(axios.defaults.headers.common, PROXY_HEADERS);

class ProxiedCaller extends ApiCaller {
  override sendRequest(method, path, body?, headers = {}) {
    return super.sendRequest(method, path, body, { ...PROXY_HEADERS, ...headers });
  }
}

/** The production bundle, until the test ends. The fixtures accept it in place of a test server. */
export class ApiInstance extends ServiceProcess {
  readonly clock = systemClock;
  readonly whatsApp = { lastMessagesByMobile: new Map() };
  settings;
  url;

  /** Returns an instance that is not started. */
  static async configure(settings) {
    const instance = new ApiInstance();
    onTestFinished(() => instance.close());
    onTestFailed(() => console.error(instance.output.slice(-FAILURE_OUTPUT_LENGTH)));
    const port = await findFreePort();
    const providerUrl = await listenOnLoopback(createWhatsAppMock(instance.whatsApp.lastMessagesByMobile));
    instance.url = `http://127.0.0.1:${port}`;
    instance.settings = {
      PATH: process.env.PATH,
      PUBLIC_URL: 'https://dosseh.invalid',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      FILE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      FILE_STORAGE_URL: `file://${instance.directory}/files`,
      TRUST_PROXY: 'loopback',
      WHATSAPP_PHONE_NUMBER_ID: '1',
      WHATSAPP_ACCESS_TOKEN: 'access-token',
      WHATSAPP_TEMPLATE_NAME: 'template',
      WHATSAPP_APP_SECRET: 'app-secret',
      WHATSAPP_VERIFY_TOKEN: 'verify-token',
      ASSISTANT_API_KEY: 'api-key',
      ASSISTANT_MODEL: 'model',
      ...settings,
      HOST: '127.0.0.1',
      PORT: String(port),
      WHATSAPP_API_URL: providerUrl,
      ASSISTANT_API_URL: providerUrl,
    };
    return instance;
  }

  /** Returns a running instance on a new, migrated database. */
  static async install(databaseService, settings = {}) {
    const instance = await ApiInstance.configure({
      DATABASE_URL: await databaseService.createDatabase(),
      ...settings,
    });
    await instance.runAdmin('migrate');
    await instance.start();
    return instance;
  }

  start() {
    this.spawnProcess(process.execPath, ['server/dist/main.mjs'], this.settings);
    return this.waitForOutput(/Server is listening/);
  }

  runAdmin(...args) {
    return waitForExit(spawn(process.execPath, ['server/dist/admin.mjs', ...args], { env: this.settings }));
  }

  createCaller(token = null) {
    return new ProxiedCaller(this, token);
  }

  async createOwner() {
    const owner = await signUpUser(this);
    await owner.sendRequest('POST', '/offices', { name: 'مكتب الميزان للمحاماة' });
    return Object.assign(owner, await getAccount(owner));
  }
}
