import { z } from 'zod';
import type { Case, Litigant } from '../cases/caseResources';
import { formatCaseCitation } from '../cases/citation';
import type { Client } from '../clients/clientResources';
import { createRequiredTextField, MAX_NAME_LENGTH } from '../records/fields';
import { toSearchKey } from '../text';

export const conflictQuerySchema = z.object({
  name: createRequiredTextField(MAX_NAME_LENGTH),
  /** A new client is compared with the opponents, and a new opponent with the clients. */
  party: z.enum(['client', 'opponent']),
});
export type ConflictQuery = z.infer<typeof conflictQuerySchema>;

const conflictMatchSchema = z.object({
  /** The id of the matching litigant or client. */
  id: z.string(),
  name: z.string(),
  /** The case in which `name` is an opponent, or null when `name` is a client. */
  citation: z.string().nullable(),
});
export type ConflictMatch = z.infer<typeof conflictMatchSchema>;

export const conflictReportSchema = z.object({
  matches: z.array(conflictMatchSchema),
  /** Whether a case that the caller may not read also matches. */
  hasRestrictedMatch: z.boolean(),
});
export type ConflictReport = z.infer<typeof conflictReportSchema>;

export function toOpponentMatch({ id, name }: Litigant, courtCase: Case): ConflictMatch {
  return { id, name, citation: formatCaseCitation(courtCase) };
}

export function toClientMatch({ id, name }: Client): ConflictMatch {
  return { id, name, citation: null };
}

/** Returns the search keys of the parts of `name`. «عبد الله», «أبو بكر» and «نور الدين» are one part each. */
export function splitNameParts(name: string): string[] {
  // A search key has no spaces, so slashes carry the word boundaries through one normalization of the whole name.
  return toSearchKey(name.replace(/[\s\\.,،()«»"-]/g, '/'))
    .replace(/\/+/g, ' ')
    .trim()
    .replace(/(^| )(عبد|ابو) /g, '$1$2')
    .replace(/ (الدين|الله)(?= |$)/g, '$1')
    .split(' ');
}

function isSubsequence(parts: readonly string[], sequence: readonly string[]): boolean {
  let matchedCount = 0;
  for (const part of sequence) if (part === parts[matchedCount]) matchedCount += 1;
  return matchedCount === parts.length;
}

/**
 * Compares two results of `splitNameParts`. Names match when they are equal, or when the shorter has two parts
 * or more and either occurs unbroken in the longer or is the longer without some of the ancestors' names.
 */
export function doNamesMatch(first: readonly string[], second: readonly string[]): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < 2 || !isSubsequence(shorter, longer))
    return shorter[0] !== '' && first.join('') === second.join('');
  return shorter[0] === longer[0] || longer.join(' ').includes(shorter.join(' '));
}
