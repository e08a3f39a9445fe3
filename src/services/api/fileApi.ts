// Each transfer runs as the axios adapter of one request, so it shares the client's token and error handling.
import { ProblemError } from '@dosseh/domain';
import { AxiosError, type AxiosAdapter } from 'axios';
import { z } from 'zod';
import type { AppServices } from '../appServices';
import type { ApiClient } from './apiClient';

export interface TransferContext {
  services: Pick<AppServices, 'apiUrl' | 'fileTransfer' | 'temporaryFiles'>;
  api: ApiClient;
}

interface Upload {
  path: string;
  /** A temporary file. */
  uri: string;
  /** Null and undefined values are left out. */
  fields?: Record<string, string | number | boolean | null | undefined>;
  method?: 'POST' | 'PUT';
  signal?: AbortSignal;
}

interface Download {
  path: string;
  fileName: string;
  onProgress?: (byteCount: number) => void;
  signal?: AbortSignal;
}

const downloadResultSchema = z.union([z.object({ uri: z.string() }), z.object({ status: z.int() })]);

function createAdapter(
  runTransfer: (headers: Record<string, string>) => Promise<{ status: number; body: unknown }>,
): AxiosAdapter {
  return async (config) => {
    const headers = { Authorization: String(config.headers.get('Authorization')) };
    const { status, body } = await runTransfer(headers).catch((error: unknown) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK);
    });
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
}

/** Sends a multipart request and resolves with the validated body. Rejects as `ApiClient.sendRequest` does. */
export function uploadFile<Body>(
  { services, api }: TransferContext,
  responseSchema: z.ZodType<Body>,
  { path, uri, fields: values = {}, method = 'POST', signal }: Upload,
): Promise<Body> {
  const entries = Object.entries(values).filter(([, value]) => value !== null && value !== undefined);
  const fields = Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
  const adapter = createAdapter((headers) =>
    services.fileTransfer.uploadFile({ url: services.apiUrl + path, method, uri, fields, headers, signal }),
  );
  return api.sendRequest(responseSchema, { method, url: path, adapter });
}

/** Streams a response into a temporary file and resolves with its URI. Rejects as `ApiClient.sendRequest` does. */
export async function downloadFile(
  { services, api }: TransferContext,
  { path, fileName, signal, onProgress }: Download,
): Promise<string> {
  const adapter = createAdapter(async (headers) => ({
    status: 200,
    body: await services.fileTransfer.downloadFile({
      url: services.apiUrl + path,
      fileName,
      headers,
      signal,
      onProgress,
    }),
  }));
  const result = await api.sendRequest(downloadResultSchema, { url: path, adapter });
  if ('uri' in result) return result.uri;
  if (result.status >= 500) throw new ProblemError(result.status, 'internal_error');
  // A native download discards the body of a refusal, so an ordinary request fetches the problem details.
  return api.sendRequest(z.never(), { url: path, signal });
}
