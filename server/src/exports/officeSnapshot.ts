import {
  formatCaseCitation,
  formatFileName,
  RESOURCE_NAMES,
  toSafeFileName,
  type AnyRecord,
  type Member,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
import { posix } from 'node:path';
import type { Database } from '../database/database';
import { forEachYielding } from '../iteration';
import { VisibleRecordReader } from '../records/visibleRecords';

const DOCUMENTS_DIRECTORY = 'المستندات';

/** Every visible record of one office, as of one moment. */
export class OfficeSnapshot {
  /** The path of each document in the archive, by id. */
  readonly documentPaths = new Map<string, string>();

  constructor(
    private readonly recordsByResource: ReadonlyMap<ResourceName, ReadonlyMap<string | null, AnyRecord>>,
    readonly members: readonly Member[],
  ) {}

  /** Oldest first. */
  listRecords<Name extends ResourceName>(resource: Name): RecordOf<Name>[] {
    return [...(this.recordsByResource.get(resource)?.values() ?? [])] as RecordOf<Name>[];
  }

  getRecord<Name extends ResourceName>(resource: Name, id: string | null): RecordOf<Name> | undefined {
    return this.recordsByResource.get(resource)?.get(id) as RecordOf<Name> | undefined;
  }
}

/** The returned function gives each id its own path, and numbers a name that is taken: «عقد (2).pdf». */
function createPathAllocator(): (id: string, directory: string, name: string, extension?: string) => string {
  const pathsById = new Map<string, string>();
  // Windows and macOS compare names without case.
  const takenPaths = new Set<string>();
  return (id, directory, name, extension = '') => {
    let path = pathsById.get(id);
    if (path !== undefined) return path;
    const stem = `${directory}/${name.normalize('NFC')}`;
    path = stem + extension;
    for (let copyNumber = 2; takenPaths.has(path.toLowerCase()); copyNumber += 1)
      path = `${stem} (${copyNumber})${extension}`;
    takenPaths.add(path.toLowerCase());
    pathsById.set(id, path);
    return path;
  };
}

function assignDocumentPaths(snapshot: OfficeSnapshot): Promise<void> {
  const allocatePath = createPathAllocator();
  return forEachYielding(snapshot.listRecords('documents'), ({ id, clientId, caseId, title, mime }) => {
    const clientName = snapshot.getRecord('clients', clientId)?.name ?? '';
    const clientDirectory = allocatePath(clientId, DOCUMENTS_DIRECTORY, toSafeFileName(clientName));
    const courtCase = snapshot.getRecord('cases', caseId);
    const directory = courtCase
      ? allocatePath(courtCase.id, clientDirectory, toSafeFileName(formatCaseCitation(courtCase)))
      : clientDirectory;
    const { name, ext } = posix.parse(formatFileName(title, mime));
    snapshot.documentPaths.set(id, allocatePath(id, directory, name, ext));
  });
}

export async function loadOfficeSnapshot(database: Database, officeId: string): Promise<OfficeSnapshot> {
  // The transaction takes no lock. It makes every query read the same moment.
  const snapshot = await database.runTransaction(async ({ records, members }) => {
    const reader = new VisibleRecordReader(records, officeId);
    const recordsByResource = new Map<ResourceName, Map<string, AnyRecord>>();
    for (const resource of RESOURCE_NAMES) {
      const visibleRecords = await reader.listRecords(resource);
      visibleRecords.sort((first, second) => first.createdAt - second.createdAt);
      recordsByResource.set(resource, new Map(visibleRecords.map((record) => [record.id, record])));
    }
    return new OfficeSnapshot(recordsByResource, await members.listMembers(officeId));
  });
  await assignDocumentPaths(snapshot);
  return snapshot;
}
