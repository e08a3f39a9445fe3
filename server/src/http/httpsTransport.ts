import { ProblemError } from '@dosseh/domain';
import type { RequestHandler } from 'express';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { OperatorError } from '../command';
import type { Transport } from '../createServer';
import type { ServerEnvironment } from '../environment';
import { createExpressApp } from './expressApp';

/** Node's default for TLS 1.2 also has CBC suites and suites without forward secrecy. */
const TLS_CIPHERS = 'ECDHE+AESGCM:ECDHE+CHACHA20';

const requireHttps: RequestHandler = (request, _response, next) => {
  // A load balancer probes /health directly, without TLS.
  if (!request.secure && request.path !== '/health') throw new ProblemError(400, 'https_required');
  next();
};

/** `true` means one proxy: trusting every hop would let a caller choose its own IP address. */
function parseTrustProxy(value: string | undefined): false | number | string {
  if (value === undefined || value === 'false' || value === '0') return false;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

/** Reports a failure of `applyValue` as an invalid setting. */
function applySetting<Result>(settingName: string, applyValue: () => Result): Result {
  try {
    return applyValue();
  } catch (cause) {
    throw new OperatorError(`${settingName}: ${(cause as Error).message}`, { cause });
  }
}

/** Serves TLS itself, or accepts only requests that a trusted proxy received over HTTPS. */
export function createHttpsTransport({
  PUBLIC_URL,
  TLS_CERT_PATH,
  TLS_KEY_PATH,
  TRUST_PROXY,
}: Pick<ServerEnvironment, 'PUBLIC_URL' | 'TLS_CERT_PATH' | 'TLS_KEY_PATH' | 'TRUST_PROXY'>): Transport {
  const trustProxy = parseTrustProxy(TRUST_PROXY);
  const { app, serverOptions } = createExpressApp();
  applySetting('TRUST_PROXY', () => app.set('trust proxy', trustProxy));
  // React Native's WebSocket sends the origin of the URL that it connects to, on Android and on iOS.
  const isOriginAllowed = (origin: string): boolean =>
    URL.parse(origin)?.origin === new URL(PUBLIC_URL).origin;
  const transport = { app, middleware: [requireHttps], isOriginAllowed };
  if (TLS_CERT_PATH !== undefined && TLS_KEY_PATH !== undefined) {
    const cert = applySetting('TLS_CERT_PATH', () => readFileSync(TLS_CERT_PATH));
    const key = applySetting('TLS_KEY_PATH', () => readFileSync(TLS_KEY_PATH));
    const httpServer = applySetting('TLS_CERT_PATH or TLS_KEY_PATH', () =>
      https.createServer({ ...serverOptions, cert, key, ciphers: TLS_CIPHERS }),
    );
    return { ...transport, httpServer };
  }
  if (trustProxy === false)
    throw new OperatorError('Set TLS_CERT_PATH and TLS_KEY_PATH, or else TRUST_PROXY');
  return { ...transport, httpServer: http.createServer(serverOptions) };
}
