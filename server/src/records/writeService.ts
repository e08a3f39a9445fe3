import {
  canReadResource,
  getDefinition,
  isSubscriptionExpired,
  listLinks,
  parseChangedFields,
  ProblemError,
  type Change,
  type Fields,
  type MemberAccess,
} from '@dosseh/domain';
import { checkNotPurged, listPurgedChangeIds } from '../trash/purgedRecordChecks';
import { mergeChange, stageChange } from './changeStaging';
import { checkLinks } from './linkChecks';
import type { OfficeTransaction } from './officeTransaction';
import { listWriteRules } from './writeRules';

export function requireSubscription({ office, now }: Pick<OfficeTransaction, 'office' | 'now'>): void {
  if (isSubscriptionExpired(office.subscriptionUntil, now))
    throw new ProblemError(402, 'subscription_expired');
}

function pickFields<Value>(
  values: Record<string, Value>,
  isPicked: (field: string) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => isPicked(field)));
}

/** Validates and normalizes a caller's change, without the fields that only the server sets. */
export function validateChange(change: Change): Change {
  const { serverFields = [] } = getDefinition(change.resource);
  const fields = parseChangedFields(
    change.resource,
    pickFields(change.fields, (field) => !serverFields.includes(field)),
  );
  return {
    ...change,
    fields,
    fieldTimestamps: pickFields(change.fieldTimestamps, (field) => field in fields),
  };
}

/** Loads in batches what `changes` touch, and returns the `changeId`s that were applied before. */
export async function preloadChanges(
  transaction: OfficeTransaction,
  changes: readonly Change[],
): Promise<Set<string>> {
  const { loader, repositories, office } = transaction;
  await loader.loadRecords(
    changes.flatMap((change) => [change, ...listLinks(change.resource, change.fields)]),
  );
  const changeIds = changes.map((change) => change.changeId);
  const loggedChangeIds = await repositories.changeLog.listLoggedChangeIds(office.officeId, changeIds);
  return new Set([...loggedChangeIds, ...(await listPurgedChangeIds(transaction, changes))]);
}

/**
 * Authorizes, merges and stages one change that `validateChange` returned and that is not a replay. Every
 * write by a caller goes through here. It throws a problem only before it has staged anything.
 */
export async function writeChange(
  transaction: OfficeTransaction,
  author: MemberAccess,
  change: Change,
): Promise<void> {
  const { resource, id } = change;
  const { loader } = transaction;
  requireSubscription(transaction);
  const previous = await loader.loadRecord(resource, id);
  if (!canReadResource(author, resource) || (previous && !loader.isReadable(author, resource, previous))) {
    throw new ProblemError(403, 'forbidden');
  }
  if (previous === undefined) await checkNotPurged(transaction, change);
  await checkLinks(transaction, author, resource, previous, change.fields);

  const write = { transaction, author, id, previous };
  const rules = listWriteRules(resource);
  const fields: Fields = { ...change.fields };
  for (const rule of rules) Object.assign(fields, await rule.prepareFields?.(write, fields));

  const mergedChange = mergeChange(transaction, author.uid, { ...change, fields });
  if (getDefinition(resource).canRead?.(author, mergedChange.record) === false)
    throw new ProblemError(403, 'forbidden');
  stageChange(transaction, author.uid, mergedChange);

  const current = loader.getRecord(resource, id);
  if (current !== undefined) for (const rule of rules) await rule.applyEffects?.(write, current);
}
