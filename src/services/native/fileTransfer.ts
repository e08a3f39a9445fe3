import { File, UploadType } from 'expo-file-system';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { reserveTemporaryFile } from './temporaryFiles';

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal | undefined;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
  uri: string;
  /** Text parts, which are sent before the part named `file`. */
  fields: Record<string, string>;
}

export interface DownloadRequest extends TransferRequest {
  fileName: string;
  onProgress?: (byteCount: number) => void;
}

/** The URI of a temporary file, or the status of a response that is not a success. */
export type DownloadResult = { uri: string } | { status: number };

/** Streams between a file and the network, outside JavaScript. Each call rejects when no response arrives. */
export interface FileTransfer {
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  downloadFile: (request: DownloadRequest) => Promise<DownloadResult>;
}

// Without a network, a background session on iOS waits for days instead of failing.
const sessionType = 'foreground';

export const nativeFileTransfer: FileTransfer = {
  uploadFile: ({ url, method, uri, fields, headers, signal }) =>
    new File(uri).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      sessionType,
    }),
  downloadFile: async ({ url, fileName, headers, signal, onProgress }) => {
    const file = reserveTemporaryFile(fileName);
    try {
      const task = File.createDownloadTask(url, file, {
        headers,
        signal,
        sessionType,
        onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      });
      // Android never settles a download that is cancelled between two reads of the body.
      await rejectOnAbort(task.downloadAsync(), signal);
      return { uri: file.uri };
    } catch (error) {
      file.parentDirectory.delete();
      // expo-file-system gives the status of a refusal only in the error's message.
      const status = /HTTP (\d{3})/.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status) };
    }
  },
};
