import { formatCaseCitation, formatFileName, toSafeFileName } from '@dosseh/domain';
import { posix } from 'node:path';
import { forEachYielding } from '../iteration';
import type { OfficeSnapshot } from './officeSnapshot';

const DOCUMENTS_DIRECTORY = 'المستندات';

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

export function assignDocumentPaths(snapshot: OfficeSnapshot): Promise<void> {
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
