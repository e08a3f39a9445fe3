import { concurrently } from 'concurrently';
import { OperatorError } from '../../server/src/command';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Serves the app to a development build and to the browser preview, and exits the process when either stops. */
export async function runExpoServers(apiPort: number): Promise<void> {
  console.log(
    `Expo dev server  http://localhost:${PHONE_PORT}\nPreview          http://localhost:${PREVIEW_PORT}\n`,
  );
  const env = { EXPO_PUBLIC_API_PORT: String(apiPort), EXPO_OFFLINE: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start dev/phone --dev-client --scheme dosseh --port ${PHONE_PORT}`,
        env,
      },
      { name: 'preview', command: `expo start dev/preview --port ${PREVIEW_PORT}`, env },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() =>
    Promise.reject(new OperatorError('An Expo dev server stopped; its output is above')),
  );
  process.exit();
}
