import { MAX_DOCUMENT_BYTES, type OfficeDocument } from '@dosseh/domain';
import { ConnectionError } from '../api/apiClient';
import { downloadFile, type TransferContext } from '../api/fileApi';
import { formatSequence, type EncryptedDirectory } from '../storage/encryptedDirectory';
import { DamagedFileError } from '../storage/sealing';
import { consumeFile } from './plaintextFiles';

const MAX_CACHE_BYTES = 10 * MAX_DOCUMENT_BYTES;

// The rest of the cache stays free for a document that the user opens.
const MAX_PINNED_FRACTION = 0.9;

export type DocumentFile = Pick<OfficeDocument, 'id' | 'byteCount'>;

/** Returns those of `documents` that fit in `maxBytes` together, earlier ones first. */
export function selectFittingDocuments(documents: readonly DocumentFile[], maxBytes: number): DocumentFile[] {
  let freeBytes = maxBytes;
  const fittingDocuments: DocumentFile[] = [];
  for (const document of documents) {
    if (document.byteCount > freeBytes) continue;
    freeBytes -= document.byteCount;
    fittingDocuments.push(document);
  }
  return fittingDocuments;
}

/** Encrypted copies of documents' files, up to a size cap. A file never changes, so a copy is never stale. */
export class DocumentCache {
  onChange: (() => void) | undefined;
  /** Least recently used first. A file's name is `<sequence>_<id>_<byteCount>`, so no index is stored. */
  private readonly entriesById = new Map<string, { name: string; byteCount: number }>();
  private readonly activeReads = new Map<string, Promise<Uint8Array>>();
  private readonly abortController = new AbortController();
  private pinnedIds = new Set<string>();
  private lastSequence = 0;

  constructor(
    private readonly context: TransferContext,
    private readonly directory: EncryptedDirectory,
    private readonly maxBytes = MAX_CACHE_BYTES,
  ) {
    for (const name of directory.listNames()) {
      const [sequence, id = '', byteCount] = name.split('_');
      this.lastSequence = Number(sequence);
      this.entriesById.set(id, { name, byteCount: Number(byteCount) });
    }
  }

  hasDocument(id: string): boolean {
    return this.entriesById.has(id);
  }

  /** Returns the cached file, or else downloads and caches it. Concurrent calls share one download. */
  readDocument(document: DocumentFile): Promise<Uint8Array> {
    const { id } = document;
    const read =
      this.activeReads.get(id) ?? this.loadDocument(document).finally(() => this.activeReads.delete(id));
    this.activeReads.set(id, read);
    return read;
  }

  async storeDocument(id: string, bytes: Uint8Array): Promise<void> {
    this.lastSequence += 1;
    const name = `${formatSequence(this.lastSequence)}_${id}_${bytes.length}`;
    await this.directory.writeBytes(name, bytes);
    this.deleteDocument(id);
    this.entriesById.set(id, { name, byteCount: bytes.length });
    this.evictDocuments();
    this.onChange?.();
  }

  /** Exempts from eviction those of `documents` that fit, earlier ones first, and returns them. */
  pinDocuments(documents: readonly DocumentFile[]): DocumentFile[] {
    const pinnedDocuments = selectFittingDocuments(documents, this.maxBytes * MAX_PINNED_FRACTION);
    this.pinnedIds = new Set(pinnedDocuments.map(({ id }) => id));
    return pinnedDocuments;
  }

  /** Deletes every other copy, such as that of a document that the user may no longer read. */
  retainDocuments(isRetained: (id: string) => boolean): void {
    for (const id of this.entriesById.keys()) if (!isRetained(id)) this.deleteDocument(id);
  }

  /** Aborts the downloads, and resolves when none of them writes any more. */
  async close(): Promise<void> {
    this.abortController.abort();
    await Promise.allSettled(this.activeReads.values());
  }

  private async loadDocument(document: DocumentFile): Promise<Uint8Array> {
    const entry = this.entriesById.get(document.id);
    if (entry === undefined) return this.downloadDocument(document);
    this.entriesById.delete(document.id);
    this.entriesById.set(document.id, entry);
    try {
      return await this.directory.readBytes(entry.name);
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      this.deleteDocument(document.id);
      return this.downloadDocument(document);
    }
  }

  private async downloadDocument({ id, byteCount }: DocumentFile): Promise<Uint8Array> {
    const download = { path: `/documents/${id}`, fileName: id, signal: this.abortController.signal };
    const bytes = await consumeFile(this.context.services, await downloadFile(this.context, download));
    if (bytes.length !== byteCount)
      throw new ConnectionError(`Download has ${bytes.length} bytes, expected byteCount ${byteCount}`);
    await this.storeDocument(id, bytes);
    return bytes;
  }

  private evictDocuments(): void {
    let totalBytes = [...this.entriesById.values()].reduce((sum, { byteCount }) => sum + byteCount, 0);
    for (const [id, { byteCount }] of this.entriesById) {
      if (totalBytes <= this.maxBytes) return;
      if (this.pinnedIds.has(id)) continue;
      this.deleteDocument(id);
      totalBytes -= byteCount;
    }
  }

  private deleteDocument(id: string): void {
    const entry = this.entriesById.get(id);
    if (entry === undefined) return;
    this.directory.deleteFile(entry.name);
    this.entriesById.delete(id);
    this.onChange?.();
  }
}
