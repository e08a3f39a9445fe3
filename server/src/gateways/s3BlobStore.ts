import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  ListMultipartUploadsCommand,
  ListPartsCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { MINUTE_MS, SECOND_MS } from '@dosseh/domain';
import { Readable } from 'node:stream';
import type { BlobStore } from './blobStore';

export interface S3Settings {
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Every setting is explicit, so that the SDK never asks a cloud's metadata service for one. */
export function createS3Client({ endpoint, region, ...credentials }: S3Settings): S3Client {
  // A download holds its socket as long as the phone reads, so slow phones would exhaust the default of 50.
  const agentOptions = { maxSockets: Infinity };
  return new S3Client({
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every S3-compatible store has the SDK's newer checksums, and AES-GCM detects any damage.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10 * SECOND_MS,
      requestTimeout: MINUTE_MS,
      throwOnRequestTimeout: true,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

/** Keeps each blob as the object that its key names in `bucket`. */
export class S3BlobStore implements BlobStore {
  constructor(
    private readonly client: S3Client,
    private readonly bucket: string,
  ) {}

  async writeBlob(key: string, content: Readable): Promise<void> {
    const params = { Bucket: this.bucket, Key: key, Body: content };
    await new Upload({ client: this.client, params, queueSize: 1 }).done();
  }

  async readBlob(key: string): Promise<Readable> {
    const { Body } = await this.client.send(new GetObjectCommand({ Bucket: this.bucket, Key: key }));
    if (!(Body instanceof Readable)) throw new Error(`Object ${key} has no readable body`);
    return Body;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys: string[] = [];
    const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.bucket, Prefix: prefix });
    for await (const { Contents = [] } of pages) keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
    return keys;
  }

  async deleteBlob(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: key }));
  }

  /** Handles one page of 1,000 uploads per call. */
  async deletePartialBlobs(startedBefore: number): Promise<void> {
    const { Uploads = [] } = await this.client.send(new ListMultipartUploadsCommand({ Bucket: this.bucket }));
    for (const { Key, UploadId } of Uploads) {
      const upload = { Bucket: this.bucket, Key, UploadId };
      // The first part dates the upload, because SeaweedFS omits `Initiated` from the list.
      const startTime = (await this.client.send(new ListPartsCommand(upload))).Parts?.[0]?.LastModified;
      if (startTime !== undefined && startTime.getTime() < startedBefore)
        await this.client.send(new AbortMultipartUploadCommand(upload));
    }
  }
}
