import { deriveId, documentDetailsSchema } from '@dosseh/domain';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createDocument } from '../../server/src/documents/documentService';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';
import { getSampleId, type SeedContext } from './seedContext';

export async function seedDocuments({ context, members: { owner } }: SeedContext): Promise<void> {
  const office = await context.database.offices.findOffice(owner.officeId);
  if (office === undefined) throw new Error(`No office has officeId ${owner.officeId}`);
  for (const { fileName, client, courtCase, pages, ...fields } of SAMPLE_DOCUMENTS) {
    const details = documentDetailsSchema.parse({
      ...fields,
      clientId: getSampleId(client),
      caseId: courtCase && getSampleId(courtCase),
      pages: pages.length,
    });
    const bytes = await readFile(path.join(__dirname, 'documents', fileName));
    await createDocument(
      context,
      { office, member: owner },
      { id: deriveId(fileName, 'sample'), ...details },
      [bytes],
    );
  }
}
