import { z } from 'zod';
import { idField } from '../records/fields';

export const ASSISTANT_TASKS = ['draft', 'summarize'] as const;
export type AssistantTask = (typeof ASSISTANT_TASKS)[number];

export const MAX_ASSISTANT_INPUT_LENGTH = 40_000;
export const MAX_ASSISTANT_PAGE_COUNT = 20;
/** The largest provider timeout that an operator can set. The app waits longer than this. */
export const MAX_ASSISTANT_TIMEOUT_SECONDS = 180;

export const assistantRequestSchema = z.object({
  task: z.enum(ASSISTANT_TASKS),
  text: z.string().trim().min(1),
  /** A document whose pages are sent as images, in which nothing can be masked. */
  pagesDocumentId: idField.optional(),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export const assistantReplySchema = z.object({ text: z.string(), isComplete: z.boolean() });
export type AssistantReply = z.infer<typeof assistantReplySchema>;

/** The form in which a document can be sent to the language model. */
export const documentContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('pages'), pageCount: z.int() }),
]);
export type DocumentContent = z.infer<typeof documentContentSchema>;
