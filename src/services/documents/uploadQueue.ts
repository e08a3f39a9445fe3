import { documentSchema, MAX_DOCUMENT_BYTES, ProblemError, problemSchema } from '@dosseh/domain';
import { z } from 'zod';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { StoredMap } from '../storage/storedMap';

const documentEditsSchema = z
  .object({ title: z.string(), sharedWithClient: z.boolean(), clientId: z.string(), deletedAt: z.int() })
  .partial();
export type DocumentEdits = z.infer<typeof documentEditsSchema>;

const uploadSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  fields: documentSchema.omit({ storagePath: true }),
  /** Later edits. An attempt without them may already have reached the server, so they are sent again after it. */
  edits: documentEditsSchema,
  /** Whether the server has answered 201. The upload stays queued until a pull brings its record. */
  isAccepted: z.boolean(),
  /** The server's refusal. The file stays until the user retries or deletes it. */
  problem: problemSchema.nullable(),
});
export type Upload = z.infer<typeof uploadSchema>;

/** Throws the problem that the server would answer a file of this size with. */
export function checkDocumentSize(byteCount: number): void {
  if (byteCount === 0) throw new ProblemError(422, 'file_empty');
  if (byteCount > MAX_DOCUMENT_BYTES) throw new ProblemError(413, 'document_too_large');
}

export function isUploadDeleted({ edits }: Upload): boolean {
  return edits.deletedAt !== undefined;
}

/** The documents whose records no pull has brought yet, each with its encrypted file. */
export class UploadQueue {
  private constructor(
    readonly uploads: StoredMap<Upload>,
    private readonly files: EncryptedDirectory,
  ) {}

  static async load(directory: EncryptedDirectory): Promise<UploadQueue> {
    const uploads = await StoredMap.load(directory.openSubdirectory('entries'), uploadSchema);
    const files = directory.openSubdirectory('files');
    for (const id of files.listNames()) {
      if (uploads.getItem(id) === undefined && !uploads.damagedIds.includes(id)) files.deleteFile(id);
    }
    return new UploadQueue(uploads, files);
  }

  /** Oldest first. */
  listUploads(): Upload[] {
    return this.uploads.listItems().sort((first, second) => first.createdAt - second.createdAt);
  }

  /** Resolves once the file and its entry are on disk. */
  async addUpload(upload: Pick<Upload, 'id' | 'createdAt' | 'fields'>, bytes: Uint8Array): Promise<void> {
    checkDocumentSize(bytes.length);
    await this.uploads.updateItem(upload.id, async () => {
      await this.files.writeBytes(upload.id, bytes);
      return { ...upload, edits: {}, isAccepted: false, problem: null };
    });
  }

  readFile(id: string): Promise<Uint8Array> {
    return this.files.readBytes(id);
  }

  setOutcome(id: string, outcome: Pick<Upload, 'isAccepted' | 'problem'>): Promise<void> {
    return this.uploads.updateItem(id, (upload) => upload && { ...upload, ...outcome });
  }

  /** `beforeRemoval` receives the upload in its final state: no edit can come between it and the removal. */
  async removeUpload(id: string, beforeRemoval?: (upload: Upload) => Promise<void>): Promise<void> {
    await this.uploads.updateItem(id, async (upload) => {
      if (upload !== undefined) await beforeRemoval?.(upload);
      return undefined;
    });
    this.files.deleteFile(id);
  }
}
