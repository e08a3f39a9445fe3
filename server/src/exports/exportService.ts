import { RESOURCE_NAMES, type ResourceName } from '@dosseh/domain';
import { addAbortSignal, PassThrough, type Writable } from 'node:stream';
import { finished as waitUntilFinished, pipeline } from 'node:stream/promises';
import createLimiter from 'p-limit';
import { ZipFile } from 'yazl';
import type { ServerContext } from '../context';
import type { Repositories } from '../database/database';
import { writeWorkbook, type OutputSheet } from '../spreadsheets/workbookWriter';
import { assignDocumentPaths } from './documentPaths';
import { EXPORT_SHEETS } from './exportSheets';
import { OfficeSnapshot } from './officeSnapshot';
import { buildSheet } from './sheetDefinition';

const WORKBOOK_ENTRY_NAME = 'بيانات المكتب.xlsx';

/** A workbook holds a pooled connection until it is downloaded, so a process writes three at a time. */
const runExportJob = createLimiter(3);

interface ArchiveEntry {
  archivePath: string;
  storagePath: string;
  createdAt: number;
}

function buildSheets<Name extends ResourceName>(snapshot: OfficeSnapshot, resource: Name): OutputSheet[] {
  return EXPORT_SHEETS[resource].map((definition) => buildSheet<Name>(snapshot, resource, definition));
}

async function addOfficeSheets(
  { records, members }: Repositories,
  officeId: string,
  addSheet: (sheet: OutputSheet) => Promise<void>,
): Promise<ArchiveEntry[]> {
  const snapshot = new OfficeSnapshot(records, officeId, await members.listMembers(officeId));
  await snapshot.loadLookups();
  await assignDocumentPaths(snapshot);
  for (const sheet of RESOURCE_NAMES.flatMap((resource) => buildSheets(snapshot, resource)))
    await addSheet(sheet);
  return snapshot.listRecords('documents').map(({ id, storagePath, createdAt }) => ({
    archivePath: snapshot.documentPaths.get(id) ?? id,
    storagePath,
    createdAt,
  }));
}

/** Streams the office's records to `destination`, and returns the documents that the workbook lists. */
export function writeOfficeWorkbook(
  { database }: ServerContext,
  officeId: string,
  destination: Writable,
): Promise<ArchiveEntry[]> {
  // The transaction takes no row lock. It makes every query read the same snapshot.
  return writeWorkbook(destination, (addSheet) =>
    runExportJob(() =>
      database.runTransaction((repositories) => addOfficeSheets(repositories, officeId, addSheet)),
    ),
  );
}

/**
 * Streams a zip to `destination`, with one document open at a time. A document that cannot be read destroys
 * `destination`, so an incomplete archive never looks complete.
 */
export async function writeArchive(
  context: ServerContext,
  officeId: string,
  destination: Writable,
): Promise<void> {
  const archive = new ZipFile();
  const controller = new AbortController();
  const { signal } = controller;

  async function addEntries(): Promise<void> {
    const workbook = addAbortSignal(signal, new PassThrough());
    // Every accepted file type is compressed already.
    archive.addReadStream(workbook, WORKBOOK_ENTRY_NAME, { compress: false });
    const documents = await writeOfficeWorkbook(context, officeId, workbook);
    for (const { archivePath, storagePath, createdAt } of documents) {
      const content = addAbortSignal(signal, await context.fileStorage.readFile(storagePath));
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
