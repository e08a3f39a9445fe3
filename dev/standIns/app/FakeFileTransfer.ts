import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type {
  DownloadRequest,
  DownloadResult,
  FileTransfer,
  UploadRequest,
} from '../../../src/services/native/fileTransfer';
import type { FakeFile, FakeTemporaryFiles } from './FakeTemporaryFiles';

/** Lays the parts out as expo-file-system does. React Native's FormData, which Jest has, cannot hold bytes. */
function encodeMultipart(boundary: string, fields: Record<string, string>, file: FakeFile): ArrayBuffer {
  const disposition = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${disposition}"${name}"\r\n\r\n${value}\r\n`,
  );
  const head = new TextEncoder().encode(
    `${textParts.join('')}${disposition}"file"; filename="${file.name}"\r\n\r\n`,
  );
  const tail = new TextEncoder().encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + file.bytes.length + tail.length);
  body.set(head);
  body.set(file.bytes, head.length);
  body.set(tail, head.length + file.bytes.length);
  return body.buffer;
}

export class FakeFileTransfer implements FileTransfer {
  private readonly http: AxiosInstance;

  constructor(
    private readonly temporaryFiles: FakeTemporaryFiles,
    adapter: AxiosAdapter,
  ) {
    this.http = axios.create({ adapter, validateStatus: null });
  }

  async uploadFile({
    uri,
    fields,
    headers,
    ...config
  }: UploadRequest): Promise<{ status: number; body: string }> {
    const boundary = crypto.randomUUID();
    const { status, data } = await this.http.request<string>({
      ...config,
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      data: encodeMultipart(boundary, fields, this.temporaryFiles.getFile(uri)),
      responseType: 'text',
    });
    return { status, body: data };
  }

  async downloadFile({ fileName, onProgress, ...config }: DownloadRequest): Promise<DownloadResult> {
    const { status, data } = await this.http.request<ArrayBuffer>({ ...config, responseType: 'arraybuffer' });
    onProgress?.(data.byteLength);
    return status < 300 ? { uri: this.temporaryFiles.writeFile(fileName, new Uint8Array(data)) } : { status };
  }
}
