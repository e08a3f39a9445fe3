import { ProblemError, problemSchema, SECOND_MS } from '@dosseh/domain';
import axios, { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { AppServices } from '../appServices';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** The body of a 204 response. */
export const noContentSchema = z.literal('');

/** The server gave no answer: no network, a timeout, or a reply from something else such as a captive portal. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** Whether `error` is an ordinary outcome of a request, as opposed to a fault in the app. */
export function isRequestError(error: unknown): error is ConnectionError | ProblemError {
  return error instanceof ConnectionError || error instanceof ProblemError;
}

export interface Credentials {
  token: string;
  /** Called with the problem's code when the server answers `token` with a 401. */
  onRejected?: (code: string) => void;
}

export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    { apiUrl, httpAdapter }: Pick<AppServices, 'apiUrl' | 'httpAdapter'>,
    public credentials: Credentials | null = null,
  ) {
    this.http = axios.create({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
    this.http.interceptors.response.use(undefined, (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      const problem = problemSchema.safeParse(error.response?.data).data;
      throw problem === undefined
        ? new ConnectionError(`Request failed with code ${error.code}`)
        : new ProblemError(problem.status, problem.code, problem);
    });
  }

  /** Resolves with the validated body. Rejects with a `ProblemError` or a `ConnectionError`. */
  async sendRequest<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
    const { credentials } = this;
    const headers = { ...config.headers, Authorization: credentials && `Bearer ${credentials.token}` };
    try {
      const body = schema.safeParse((await this.http.request({ ...config, headers })).data);
      if (!body.success) throw new ConnectionError('Response body does not match its schema');
      return body.data;
    } catch (error) {
      // A late 401 for an earlier token must not end the current session.
      if (error instanceof ProblemError && error.problem.status === 401 && credentials === this.credentials) {
        credentials?.onRejected?.(error.problem.code);
      }
      throw error;
    }
  }
}
