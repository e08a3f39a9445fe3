import { z } from 'zod';
import type { MemberAccess } from '../accounts';
import { createRequiredTextField, idField, MAX_NAME_LENGTH } from '../records/fields';
import type { AnyRecord, RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';

const MAX_PAGE_COUNT = 30_000;

/** The fields that the sender of a file chooses. */
export const documentDetailsSchema = z.object({
  /** For a document under a case, the server keeps this equal to the case's `clientId`. */
  clientId: idField,
  caseId: idField.nullable().default(null),
  title: createRequiredTextField(MAX_NAME_LENGTH),
  /** Null when the sender does not know the page count. */
  pages: z.int().min(1).max(MAX_PAGE_COUNT).nullable().default(null),
  sharedWithClient: z.boolean().default(false),
  /** A document generated from fee data follows the fee permission. */
  containsFees: z.boolean().default(false),
  /** A document generated from internal notes follows the note permission, and is never shared. */
  containsNotes: z.boolean().default(false),
});
export type DocumentDetails = z.output<typeof documentDetailsSchema>;

/** Where a document is filed. */
export type Filing = Pick<DocumentDetails, 'clientId' | 'caseId'>;

export const documentSchema = documentDetailsSchema.extend({
  mime: z.string(),
  byteCount: z.int().min(1),
  /** The file's key in the server's file storage. */
  storagePath: z.string(),
});
export type OfficeDocument = RecordMetadata & z.output<typeof documentSchema>;

function canReadDocument(member: MemberAccess, document: AnyRecord): boolean {
  const { containsFees, containsNotes, caseId, createdBy } = document;
  if (member.role === 'owner' || (!containsFees && !containsNotes)) return true;
  if ((containsFees && !member.canSeeFees) || (containsNotes && !member.canSeeNotes)) return false;
  // A lawyer's flags apply within assigned cases, and a document under no case may draw on any of the client's.
  return member.role !== 'lawyer' || caseId !== null || createdBy === member.uid;
}

export const DOCUMENT_RESOURCES = {
  documents: {
    schema: documentSchema,
    parents: { clientId: 'clients', caseId: 'cases' },
    immutableFields: ['caseId', 'pages', 'containsFees', 'containsNotes'],
    serverFields: ['mime', 'byteCount', 'storagePath'],
    canRead: canReadDocument,
  },
} as const satisfies Record<string, ResourceDefinition>;
