import { RESOURCE_NAMES, type ResourceName } from '@dosseh/domain';
import { addAbortSignal, type Writable } from 'node:stream';
import { finished as waitUntilFinished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ServerContext } from '../context';
import { serializeWorkbook, type OutputSheet } from '../spreadsheets/workbookPool';
import { EXPORT_SHEETS } from './exportSheets';
import { loadOfficeSnapshot, type OfficeSnapshot } from './officeSnapshot';
import { buildSheet } from './sheetDefinition';

const WORKBOOK_ENTRY_NAME = 'بيانات المكتب.xlsx';

export interface OfficeExport {
  workbook: Buffer;
  documents: { archivePath: string; storagePath: string; createdAt: number }[];
}

function buildSheets<Name extends ResourceName>(
  snapshot: OfficeSnapshot,
  resource: Name,
): Promise<OutputSheet[]> {
  return Promise.all(
    EXPORT_SHEETS[resource].map((definition) => buildSheet<Name>(snapshot, resource, definition)),
  );
}

export async function prepareExport({ database }: ServerContext, officeId: string): Promise<OfficeExport> {
  const snapshot = await loadOfficeSnapshot(database, officeId);
  const sheets: OutputSheet[] = [];
  for (const resource of RESOURCE_NAMES) sheets.push(...(await buildSheets(snapshot, resource)));
  const documents = snapshot.listRecords('documents').map(({ id, storagePath, createdAt }) => ({
    archivePath: snapshot.documentPaths.get(id) ?? id,
    storagePath,
    createdAt,
  }));
  return { workbook: await serializeWorkbook(sheets), documents };
}

/**
 * Streams a zip to `destination`, with one document open at a time. A document that cannot be read destroys
 * `destination`, so an incomplete archive never looks complete.
 */
export async function writeArchive(
  { fileStorage }: ServerContext,
  { workbook, documents }: OfficeExport,
  destination: Writable,
): Promise<void> {
  const archive = new ZipFile();
  const controller = new AbortController();
  const { signal } = controller;

  async function addEntries(): Promise<void> {
    // Every accepted file type is compressed already.
    archive.addBuffer(workbook, WORKBOOK_ENTRY_NAME, { compress: false });
    for (const { archivePath, storagePath, createdAt } of documents) {
      const content = addAbortSignal(signal, await fileStorage.readFile(storagePath));
      archive.addReadStream(content, archivePath, { compress: false, mtime: new Date(createdAt) });
      await waitUntilFinished(content);
    }
    archive.end();
  }

  try {
    await Promise.all([pipeline(archive.outputStream, destination, { signal }), addEntries()]);
  } catch (error) {
    controller.abort();
    throw error;
  }
}
