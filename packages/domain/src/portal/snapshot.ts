// A field reaches a client only when a schema here names it. The portal's queries select these columns.
import { z } from 'zod';
import { caseSchema, litigantSchema } from '../cases';
import { documentSchema } from '../documents';
import { expenseSchema, feeSchema, paymentSchema } from '../fees';
import { hearingSchema } from '../hearings';
import { MAX_MESSAGE_LENGTH, messageSchema } from '../messages';
import { createRequiredTextField, idField } from '../records/fields';

export const MAX_READ_MARK_COUNT = 500;

const ID = { id: idField };

export const PORTAL_ROW_SCHEMAS = {
  clients: z.object({ ...ID, name: z.string() }),
  cases: caseSchema
    .pick({
      court: true,
      level: true,
      circuit: true,
      caseNumber: true,
      caseYear: true,
      yearKind: true,
      classification: true,
      status: true,
      feesShared: true,
    })
    .extend(ID),
  litigants: litigantSchema.pick({ caseId: true, name: true, capacity: true }).extend(ID),
  hearings: hearingSchema.pick({ caseId: true, dateTime: true, result: true, nextDate: true }).extend(ID),
  fees: feeSchema.pick({ caseId: true, agreed: true }).extend(ID),
  payments: paymentSchema.pick({ caseId: true, date: true, amount: true }).extend(ID),
  expenses: expenseSchema.pick({ caseId: true, date: true, amount: true, label: true }).extend(ID),
  documents: documentSchema
    .pick({
      caseId: true,
      title: true,
      pages: true,
      mime: true,
      byteCount: true,
      sharedWithClient: true,
      containsFees: true,
    })
    .extend({ ...ID, createdAt: z.int() }),
  messages: messageSchema
    .pick({ text: true, documentId: true, senderRole: true, readAt: true })
    .extend({ ...ID, sentAt: z.int() }),
};

export type PortalResource = keyof typeof PORTAL_ROW_SCHEMAS;
export type PortalRow<Name extends PortalResource> = z.output<(typeof PORTAL_ROW_SCHEMAS)[Name]>;
export type PortalHearing = PortalRow<'hearings'>;
export type PortalDocument = PortalRow<'documents'>;

const portalFeesSchema = z.object({
  agreed: z.number(),
  paid: z.number(),
  remaining: z.number(),
  payments: z.array(PORTAL_ROW_SCHEMAS.payments),
  expenses: z.array(PORTAL_ROW_SCHEMAS.expenses),
});
export type PortalFees = z.infer<typeof portalFeesSchema>;

const portalCaseSchema = PORTAL_ROW_SCHEMAS.cases.omit({ feesShared: true }).extend({
  litigants: z.array(PORTAL_ROW_SCHEMAS.litigants),
  /** Earliest first. */
  hearings: z.array(PORTAL_ROW_SCHEMAS.hearings),
  /** Null unless the office shares them. */
  fees: portalFeesSchema.nullable(),
});
export type PortalCase = z.infer<typeof portalCaseSchema>;

/** A link to a document that is no longer shared has `hasDocument` and a null `documentId`. */
const portalMessageSchema = PORTAL_ROW_SCHEMAS.messages.extend({ hasDocument: z.boolean() });
export type PortalMessage = z.infer<typeof portalMessageSchema>;

export const portalSnapshotSchema = z.object({
  officeName: z.string(),
  clientName: z.string(),
  /** Newest first. */
  cases: z.array(portalCaseSchema),
  /** Newest first. */
  documents: z.array(PORTAL_ROW_SCHEMAS.documents),
  /** Oldest first. */
  messages: z.array(portalMessageSchema),
});
export type PortalSnapshot = z.infer<typeof portalSnapshotSchema>;

export const clientMessageSchema = z.object({ ...ID, text: createRequiredTextField(MAX_MESSAGE_LENGTH) });
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const readMarksSchema = z.object({ ids: z.array(idField).max(MAX_READ_MARK_COUNT) });

export const createdIdSchema = z.object(ID);
